import type { Database } from "../../db/database.ts";
import {
  messages,
  type ConversationKey,
  type MessageRow,
} from "../../db/schema/messages.ts";
import { listNoticeRecipientIds } from "../../services/jobs/list-notice-recipient-ids.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import type { ConversationMembers } from "../../services/messages/get-conversation-members.ts";

async function listSenderIds(
  db: Database,
  key: ConversationKey,
): Promise<string[]> {
  const senders = await db
    .selectDistinct({ id: messages.senderId })
    .from(messages)
    .where(isInConversation(messages, key));
  return senders.map(({ id }) => id);
}

/** The mechanic, and the members who get the job's notices or have written in the conversation. Never the sender. */
export async function listNotifiedIds(
  db: Database,
  message: MessageRow,
  { operatorIds, mechanicIds }: ConversationMembers,
): Promise<string[]> {
  const noticeRecipientIds = await listNoticeRecipientIds(
    db,
    message.jobId,
    "message",
  );
  const involvedIds = operatorIds.every((userId) =>
    noticeRecipientIds.includes(userId),
  )
    ? noticeRecipientIds
    : [...noticeRecipientIds, ...(await listSenderIds(db, message))];

  return [
    ...mechanicIds,
    ...operatorIds.filter((userId) => involvedIds.includes(userId)),
  ].filter((userId) => userId !== message.senderId);
}
