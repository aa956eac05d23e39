import { renderHook } from "@testing-library/react-native";
import {
  createNetworkError,
  createProblemError,
} from "../../test/support/mock-api";
import { useClientId } from "./useClientId";

function renderSender() {
  return renderHook(() => useClientId((result) => `Stored: ${result}`)).result
    .current;
}

/** Sends two requests, of which the first has `firstOutcome`, and returns their client ids. */
async function collectClientIds(firstOutcome) {
  const sendWithClientId = renderSender();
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

describe("an edited request after a lost response", () => {
  const reuseError = createProblemError({
    status: 409,
    code: "client_id_reused",
    title: "Already sent",
  });

  /** Resolves to the mock of the lost request. */
  async function loseResponse(sendWithClientId) {
    const sendRequest = jest.fn().mockRejectedValueOnce(createNetworkError());
    await Promise.allSettled([sendWithClientId(sendRequest)]);
    return sendRequest;
  }

  function sendEdit(sendWithClientId) {
    return sendWithClientId(() => Promise.reject(reuseError));
  }

  it("reports the result of the first request", async () => {
    const sendWithClientId = renderSender();
    (await loseResponse(sendWithClientId)).mockResolvedValue("first");

    await expect(sendEdit(sendWithClientId)).rejects.toThrow("Stored: first");
  });

  it("reports the refusal of the first request", async () => {
    const sendWithClientId = renderSender();
    (await loseResponse(sendWithClientId)).mockRejectedValue(
      createProblemError({
        status: 402,
        code: "card_declined",
        title: "Card declined",
      }),
    );

    await expect(sendEdit(sendWithClientId)).rejects.toThrow(
      "did not go through: Card declined.",
    );
  });

  it("finds the stored one among several lost requests", async () => {
    const sendWithClientId = renderSender();
    (await loseResponse(sendWithClientId)).mockRejectedValue(reuseError);
    (await loseResponse(sendWithClientId)).mockResolvedValue("second");

    await expect(sendEdit(sendWithClientId)).rejects.toThrow("Stored: second");
  });

  it("has a new id when it is sent again", async () => {
    const sendWithClientId = renderSender();
    const firstRequest = (
      await loseResponse(sendWithClientId)
    ).mockResolvedValue("first");
    await Promise.allSettled([sendEdit(sendWithClientId)]);

    const clientId = await sendWithClientId(async (id) => id);

    expect(clientId).not.toBe(firstRequest.mock.lastCall[0]);
  });
});
