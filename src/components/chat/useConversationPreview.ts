import type { Conversation } from "../../api/generated";
import { isQueued } from "../../outbox/outbox-entry";
import { useChatEntries } from "../../outbox/outbox-store";
import { useCurrentUser } from "../../session/current-user";

/** The latest message as one line, with its time. A queued message comes after every stored one. */
export function useConversationPreview(conversation: Conversation): {
  text: string;
  time: string;
} {
  const userId = useCurrentUser().id;
  const queuedMessage = useChatEntries(conversation).filter(isQueued).at(-1);

  if (queuedMessage) {
    return {
      text: `Waiting to send: ${queuedMessage.text ?? "Photo"}`,
      time: queuedMessage.createdAt,
    };
  }

  const { senderId, senderName, text, sentAt } = conversation.lastMessage;
  const content = text ?? "Photo";
  const sender = senderId === userId ? "You" : senderName;
  const isFromOtherParty = senderId === conversation.otherParty.id;
  return {
    text: isFromOtherParty ? content : `${sender}: ${content}`,
    time: sentAt,
  };
}
