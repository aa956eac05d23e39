import { onlineManager } from "@tanstack/react-query";
import { screen } from "@testing-library/react-native";
import {
  createConversation,
  createMessage,
} from "../../../../test/factories/messages";
import { mockRoute } from "../../../../test/support/mock-api";
import {
  enqueueMessage,
  enqueueStatus,
  listEntries,
} from "../../../../test/support/outbox";
import { renderWithProviders } from "../../../../test/support/render";
import { updateEntry } from "../../../outbox/outbox-store";
import { ConversationsScreen } from "./ConversationsScreen";

const conversation = createConversation({
  lastMessage: createMessage(1, { text: null, photoKey: "photo-1" }),
  unreadCount: 2,
});

function renderInbox(conversations) {
  mockRoute("GET /conversations", { items: conversations, nextCursor: null });
  mockRoute("GET /jobs/job-1").mockReturnValue(new Promise(() => {}));
  renderWithProviders(<ConversationsScreen />);
}

it("labels a conversation with its unread count, job and last message", async () => {
  renderInbox([conversation]);

  expect(
    await screen.findByLabelText(
      /^Dana Ortiz, 2 unread\. N412KA · KDEN · Working\. Photo/,
    ),
  ).toBeOnTheScreen();
});

it("previews a queued message", async () => {
  await enqueueMessage({ text: "Hangar 3" });

  renderInbox([conversation]);

  expect(
    await screen.findByText("Waiting to send: Hangar 3"),
  ).toBeOnTheScreen();
});

it("shows the text of a refused entry whose job is no longer listed", async () => {
  await enqueueStatus("done");
  await updateEntry(listEntries()[0].clientId, {
    refusalMessage: "Job not found",
  });

  renderInbox([]);

  expect(await screen.findByText("Replaced the brushes")).toBeOnTheScreen();
});

it("lists a waiting message while offline with no cached conversations", async () => {
  await enqueueMessage({ text: "Hangar 3" });
  onlineManager.setOnline(false);

  renderInbox([]);

  expect(screen.getByText("Hangar 3")).toBeOnTheScreen();
  expect(screen.queryByText(/^No (messages yet|connection)$/)).toBeNull();
});
