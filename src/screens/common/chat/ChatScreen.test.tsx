import { focusManager } from "@tanstack/react-query";
import { act, screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import {
  CHAT,
  createMessage,
  createMessagePage,
} from "../../../../test/factories/messages";
import { mockRoute } from "../../../../test/support/mock-api";
import { mockListLayout } from "../../../../test/support/mock-list-layout";
import { enqueueMessage, listEntries } from "../../../../test/support/outbox";
import { renderScreen } from "../../../../test/support/render-screen";
import { storeMessage } from "../../../api/message-cache";
import { useUnsentReadStore } from "../../../outbox/unsent-reads";
import { updateMessageDraft } from "../../../store/message-drafts";
import { ChatScreen } from "./ChatScreen";
import { MessageBubble } from "./MessageBubble";

jest.mock("./MessageBubble", () => ({
  MessageBubble: jest.fn(jest.requireActual("./MessageBubble").MessageBubble),
}));

beforeEach(() => {
  // FlashList sets state from animation frames, which fake timers keep inside act().
  jest.useFakeTimers();
  mockListLayout();
  focusManager.setFocused(true);
});

/** `messages` is oldest first. */
async function renderChat(messages, jobValues = {}, pageValues = {}) {
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({
      allowedActions: ["open_chat", "send_message"],
      ...jobValues,
    }),
  );
  mockRoute("GET /jobs/job-1/messages", {
    ...createMessagePage([]),
    items: messages.toReversed(),
    ...pageValues,
  });

  renderScreen(ChatScreen, { jobId: "job-1" });
  await screen.findByText(messages.at(-1)?.text ?? /^No messages/);
  await act(() => jest.advanceTimersByTimeAsync(1_000));
}

it("renders only the new row when a message joins 5,000", async () => {
  await renderChat(
    Array.from({ length: 5_000 }, (_, index) => createMessage(index + 1)),
    {},
    { readSequence: 5_000 },
  );
  MessageBubble.mockClear();

  storeMessage(createMessage(5_001));

  await screen.findByText("Update 5001");
  expect(
    MessageBubble.mock.calls.map(([{ message }]) => message.sequence),
  ).toEqual([5_001]);
});

it("separates days at midnight at the airport", async () => {
  await renderChat([
    createMessage(1, { sentAt: "2020-01-10T04:00:00.000Z" }),
    createMessage(2, { sentAt: "2020-01-10T06:59:00.000Z" }),
    createMessage(3, { sentAt: "2020-01-10T07:00:00.000Z" }),
  ]);

  expect(screen.getAllByText("Jan 9, 2020")).toHaveLength(1);
  expect(screen.getAllByText("Jan 10, 2020")).toHaveLength(1);
});

function getReadSequence() {
  return useUnsentReadStore.getState().reads[0]?.sequence;
}

it("marks the latest received message read", async () => {
  await renderChat([createMessage(1), createMessage(4)]);

  expect(getReadSequence()).toBe(4);
});

it("marks nothing read while the app is in the background", async () => {
  focusManager.setFocused(false);

  await renderChat([createMessage(1)]);

  expect(getReadSequence()).toBeUndefined();
});

it.each([
  [0, "10:00 AM MST · Sent"],
  [1, "10:00 AM MST · Read"],
])(
  "captions own message 1 at the other party's position %i as %j",
  async (otherPartyReadSequence, expectedCaption) => {
    await renderChat(
      [createMessage(1, { senderId: "operator-1" })],
      {},
      { otherPartyReadSequence },
    );

    expect(screen.getByText(expectedCaption)).toBeOnTheScreen();
  },
);

it("shows when a delayed message was written", async () => {
  await renderChat([
    createMessage(1, { writtenAt: "2027-01-09T16:22:00.000Z" }),
  ]);

  expect(screen.getByText("9:22 AM MST · Delayed 38 min")).toBeOnTheScreen();
});

it("queues one message on a double tap", async () => {
  await renderChat([]);
  await userEvent.paste(screen.getByLabelText("Message"), " Hangar 3 ");

  await userEvent.press(screen.getByRole("button", { name: "Send" }));
  await userEvent.press(screen.getByRole("button", { name: "Send" }));

  expect(listEntries()).toMatchObject([{ text: "Hangar 3" }]);
});

it("shows a queued message while the history is still loading", async () => {
  mockRoute("GET /jobs/job-1", createMatchedJob());
  mockRoute("GET /jobs/job-1/messages").mockReturnValue(new Promise(() => {}));
  await enqueueMessage({ text: "Hangar 3" });

  renderScreen(ChatScreen, { jobId: "job-1" });

  expect(await screen.findByText("Hangar 3")).toBeOnTheScreen();
});

it("states the limit for a message that is too long", async () => {
  await renderChat([]);

  await userEvent.paste(screen.getByLabelText("Message"), "a".repeat(4_001));

  expect(screen.getByText("Use at most 4,000 characters")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});

it("has no composer after cancellation", async () => {
  await renderChat([], { status: "cancelled", allowedActions: ["open_chat"] });

  expect(
    screen.getByText("This job was cancelled, so the chat is read-only."),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText("Message")).not.toBeOnTheScreen();
});

it("keeps a draft readable after cancellation", async () => {
  await updateMessageDraft(CHAT, { text: "The part number is 23048" });
  await renderChat([], { status: "cancelled", allowedActions: ["open_chat"] });

  await userEvent.press(screen.getByText("View draft"));

  expect(screen.getByText("The part number is 23048")).toBeOnTheScreen();
});

it.each([
  [true, 1],
  [false, 0],
])(
  "with isTeamChat %s names the sender of two messages %i times",
  async (isTeamChat, expectedCount) => {
    const sender = { senderId: "operator-2", senderName: "Kim Osei" };

    await renderChat(
      [createMessage(1, sender), createMessage(2, sender)],
      {},
      { isTeamChat },
    );

    expect(screen.queryAllByText("Kim Osei")).toHaveLength(expectedCount);
  },
);

it("tells the operator that the mechanic is unavailable", async () => {
  await renderChat([], { isMechanicUnavailable: true });

  expect(screen.getByText(/^Dana Ortiz is unavailable/)).toBeOnTheScreen();
});
