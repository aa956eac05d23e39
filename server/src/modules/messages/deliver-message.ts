import type { JobRow } from "../../db/schema/jobs.ts";
import type { MessageRow } from "../../db/schema/messages.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getConversationMembers } from "../../services/messages/get-conversation-members.ts";
import { notifyRecipients } from "./message-notification.ts";
import { markMessageUnread, markOwnMessageRead } from "./read-positions.ts";

/** Updates the unread counts of the conversation's members, emits the message and notifies them. */
export async function deliverMessage(
  transaction: Transaction,
  job: JobRow,
  message: MessageRow & { senderName: string },
): Promise<void> {
  const { db } = transaction;
  const { operatorIds, mechanicIds } = await getConversationMembers(
    db,
    job.operatorId,
    message.mechanicId,
  );

  // A suspended mechanic is included, so that the message is unread after a reinstatement.
  await markMessageUnread(db, message, [...operatorIds, message.mechanicId]);
  await markOwnMessageRead(db, message);

  const memberIds = [...operatorIds, ...mechanicIds];
  transaction.emitAfterCommit(memberIds, "message:new", message);
  await notifyRecipients(transaction, memberIds, job, message);
}
