import { useMemo } from "react";
import type { Job, Message } from "../../../api/generated";
import type { ChatHistory } from "../../../api/messages";
import type { MessageEntry, OutboxEntry } from "../../../outbox/outbox-entry";
import { useJobEntries } from "../../../outbox/outbox-store";
import { useCurrentUser } from "../../../session/current-user";

/** A message that the server has stored, or one that is still in the outbox. */
export type ChatMessage = Message | MessageEntry;

/** A row's props. Each keeps its value when another message arrives, so that the row does not re-render. */
export interface ChatItem {
  message: ChatMessage;
  isOwn: boolean;
  /** True for an own message that the other party has seen. */
  isRead: boolean;
  /** The time of the message above, which decides whether a day separator is shown. */
  previousTime: string | undefined;
  timeZone: string;
}

export function isUnsent(message: ChatMessage): message is MessageEntry {
  return !("sequence" in message);
}

export function getMessageTime(message: ChatMessage): string {
  return isUnsent(message) ? message.createdAt : message.sentAt;
}

/** Stays the same when an outbox entry becomes a stored message. */
export function getItemKey({ message, isOwn }: ChatItem): string {
  return `${isOwn ? "own" : "received"}:${message.clientId}`;
}

/** After a lost acknowledgement, a message is both stored and still in the outbox. */
function appendUnsentMessages(
  messages: Message[],
  entries: OutboxEntry[],
): ChatMessage[] {
  const unsentMessages = entries
    .filter((entry) => entry.type === "message")
    .filter(
      (entry) => !messages.some(({ clientId }) => clientId === entry.clientId),
    );

  return [...messages, ...unsentMessages];
}

export function useChatItems(
  job: Job,
  { messages, recentQuery }: ChatHistory,
): ChatItem[] {
  const userId = useCurrentUser().id;
  const entries = useJobEntries(job.id);
  const { timeZone } = job.airport;
  const otherPartyReadSequence = recentQuery.data?.otherPartyReadSequence ?? 0;

  return useMemo(
    () =>
      appendUnsentMessages(messages ?? [], entries).map(
        (message, index, chatMessages) => {
          const previousMessage = chatMessages[index - 1];
          const isOwn = isUnsent(message) || message.senderId === userId;

          return {
            message,
            isOwn,
            isRead:
              isOwn &&
              !isUnsent(message) &&
              message.sequence <= otherPartyReadSequence,
            previousTime: previousMessage && getMessageTime(previousMessage),
            timeZone,
          };
        },
      ),
    [messages, entries, userId, timeZone, otherPartyReadSequence],
  );
}

/** The first received message after `readSequence`. */
export function findFirstUnreadItem(
  items: ChatItem[],
  readSequence: number,
): ChatItem | undefined {
  return items.find(
    ({ message, isOwn }) =>
      !isOwn && !isUnsent(message) && message.sequence > readSequence,
  );
}
