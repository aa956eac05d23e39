import type { JobRow } from "../../db/schema/jobs.ts";
import type { MessageRow } from "../../db/schema/messages.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getConversationMembers } from "../../services/messages/get-conversation-members.ts";
import { listNotifiedIds } from "./list-notified-ids.ts";
import { notifyRecipients } from "./message-notification.ts";
import { markMessageUnread, markOwnMessageRead } from "./read-positions.ts";

/** Updates the unread counts of the conversation's members, emits the message and notifies them. */
export async function deliverMessage(
  transaction: Transaction,
  job: JobRow,
  message: MessageRow & { senderName: string },
): Promise<void> {
  const { db } = transaction;
  const members = await getConversationMembers(
    db,
    job.operatorId,
    message.mechanicId,
  );
  const { operatorIds, mechanicIds } = members;

  // A suspended mechanic is included, so that the message is unread after a reinstatement.
  await markMessageUnread(db, message, [...operatorIds, message.mechanicId]);
  await markOwnMessageRead(db, message);

  transaction.emitAfterCommit(
    [...operatorIds, ...mechanicIds],
    "message:new",
    message,
  );

  const notifiedIds = await listNotifiedIds(db, message, members);
  await notifyRecipients(transaction, notifiedIds, job, message);
}
