import { renderHook } from "@testing-library/react-native";
import {
  createNetworkError,
  createProblemError,
} from "../../test/support/mock-api";
import { useClientId } from "./useClientId";

/** Sends two requests, of which the first has `firstOutcome`, and returns their client ids. */
async function collectClientIds(firstOutcome) {
  const sendWithClientId = renderHook(useClientId).result.current;
  const sendCreateRequest = jest.fn().mockImplementationOnce(firstOutcome);

  await Promise.allSettled([sendWithClientId(sendCreateRequest)]);
  await sendWithClientId(sendCreateRequest);

  return sendCreateRequest.mock.calls.flat();
}

it("keeps the id after a lost response", async () => {
  const [firstId, secondId] = await collectClientIds(() =>
    Promise.reject(createNetworkError()),
  );

  expect(secondId).toBe(firstId);
});

it("renews the id after a refusal", async () => {
  const error = createProblemError({
    status: 402,
    code: "card_declined",
    title: "Card declined",
  });

  const [firstId, secondId] = await collectClientIds(() =>
    Promise.reject(error),
  );

  expect(secondId).not.toBe(firstId);
});

it("renews the id after a success", async () => {
  const [firstId, secondId] = await collectClientIds(() => Promise.resolve());

  expect(secondId).not.toBe(firstId);
});
