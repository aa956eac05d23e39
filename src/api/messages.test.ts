import { act, waitFor } from "@testing-library/react-native";
import {
  CHAT,
  createMessage,
  createMessagePage,
} from "../../test/factories/messages";
import { mockRoute } from "../../test/support/mock-api";
import { renderHookWithProviders } from "../../test/support/render";
import { storeMessage } from "./message-cache";
import { useChatHistory } from "./messages";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

async function renderHistory(latestPage) {
  const messagesRoute = mockRoute("GET /jobs/job-1/messages", latestPage);
  const { result, unmount } = renderHookWithProviders(() =>
    useChatHistory(CHAT),
  );
  await waitFor(() => expect(result.current.messages).toBeDefined());

  return { result, unmount, messagesRoute };
}

function waitForSequences(result, expectedSequences) {
  return waitFor(() =>
    expect(result.current.messages.map(({ sequence }) => sequence)).toEqual(
      expectedSequences,
    ),
  );
}

it("shows reordered and repeated events once, by sequence", async () => {
  const { result } = await renderHistory(createMessagePage([1]));

  [7, 3, 7].forEach((sequence) => storeMessage(createMessage(sequence)));

  await waitForSequences(result, [1, 3, 7]);
});

it("catches up on a lost event that a later event followed", async () => {
  const { result, messagesRoute } = await renderHistory(createMessagePage([1]));
  storeMessage(createMessage(3));
  messagesRoute.mockResolvedValue(createMessagePage([2, 3]));

  refreshQueries(queryKeys.all);

  await waitForSequences(result, [1, 2, 3]);
  expect(messagesRoute.mock.lastCall[0].params.afterSequence).toBe(1);
});

it("keeps a message that arrives during a catch-up", async () => {
  const { result, messagesRoute } = await renderHistory(createMessagePage([1]));
  messagesRoute.mockImplementation(async () => {
    storeMessage(createMessage(3));
    return createMessagePage([2]);
  });

  refreshQueries(queryKeys.all);

  await waitForSequences(result, [1, 2, 3]);
});

it("does not fetch earlier pages again on a catch-up", async () => {
  const { result, messagesRoute } = await renderHistory({
    ...createMessagePage([4, 3], "3"),
    readSequence: 4,
  });
  messagesRoute
    .mockResolvedValueOnce(createMessagePage([2, 1]))
    .mockResolvedValueOnce(createMessagePage([5]));
  act(() => result.current.loadEarlierMessages());
  await waitForSequences(result, [1, 2, 3, 4]);

  refreshQueries(queryKeys.all);

  await waitForSequences(result, [1, 2, 3, 4, 5]);
  expect(messagesRoute).toHaveBeenCalledTimes(3);
});

it("loads earlier pages until it has every unread message", async () => {
  mockRoute("GET /jobs/job-1/messages")
    .mockResolvedValueOnce({
      ...createMessagePage([6, 5], "5"),
      readSequence: 3,
    })
    .mockResolvedValueOnce({
      ...createMessagePage([4, 3], "3"),
      readSequence: 3,
    });

  const { result } = renderHookWithProviders(() => useChatHistory(CHAT));

  await waitForSequences(result, [3, 4, 5, 6]);
});

it("drops erased messages when the chat is opened again", async () => {
  const { unmount } = await renderHistory(createMessagePage([3, 2, 1]));
  unmount();

  const { result } = await renderHistory(createMessagePage([2]));

  await waitForSequences(result, [2]);
});
