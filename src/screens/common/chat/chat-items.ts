import { useMemo } from "react";
import type { Message } from "../../../api/generated";
import type { ChatHistory } from "../../../api/messages";
import type { MessageEntry } from "../../../outbox/outbox-entry";
import { useChatEntries } from "../../../outbox/outbox-store";
import { useCurrentUser } from "../../../session/current-user";
import type { ChatDetails } from "./chat-details";

/** A message that the server has stored, or one that is still in the outbox. */
export type ChatMessage = Message | MessageEntry;

/** A row's props. Each keeps its value when another message arrives, so that the row does not re-render. */
export interface ChatItem {
  message: ChatMessage;
  isOwn: boolean;
  /** Set in a team's chat, on the first of a sender's consecutive messages. */
  senderName: string | null;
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
  entries: MessageEntry[],
): ChatMessage[] {
  const unsentMessages = entries.filter(
    (entry) => !messages.some(({ clientId }) => clientId === entry.clientId),
  );

  return [...messages, ...unsentMessages];
}

function getSenderName(
  message: Message,
  previousMessage: ChatMessage | undefined,
): string | null {
  const isSameSender =
    previousMessage !== undefined &&
    !isUnsent(previousMessage) &&
    previousMessage.senderId === message.senderId;

  return isSameSender ? null : message.senderName;
}

export function useChatItems(
  { chat, timeZone }: ChatDetails,
  { messages, recentQuery }: ChatHistory,
): ChatItem[] {
  const userId = useCurrentUser().id;
  const entries = useChatEntries(chat);
  const isTeamChat = recentQuery.data?.isTeamChat ?? false;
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
            senderName:
              isTeamChat && !isOwn
                ? getSenderName(message, previousMessage)
                : null,
            isRead:
              isOwn &&
              !isUnsent(message) &&
              message.sequence <= otherPartyReadSequence,
            previousTime: previousMessage && getMessageTime(previousMessage),
            timeZone,
          };
        },
      ),
    [messages, entries, userId, timeZone, isTeamChat, otherPartyReadSequence],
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
