import type { JobRow } from "../../db/schema/jobs.ts";
import type { MessageRow } from "../../db/schema/messages.ts";
import type { UserRow } from "../../db/schema/users.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { listParticipantIds } from "../../services/jobs/get-participant-ids.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { createExcerpt } from "../../utils/format.ts";

export async function emitMessage(
  { db, emitAfterCommit }: Transaction,
  message: MessageRow,
): Promise<void> {
  const participantIds = await listParticipantIds(db, message.jobId);
  emitAfterCommit(participantIds, "message:new", message);
}

export async function notifyRecipients(
  transaction: Transaction,
  job: JobRow,
  sender: UserRow,
  message: MessageRow,
): Promise<void> {
  const participantIds = await listParticipantIds(transaction.db, job.id);
  const recipientIds = participantIds.filter((userId) => userId !== sender.id);

  await notifyUsers(transaction, recipientIds, {
    type: "message",
    jobId: job.id,
    sourceUserId: sender.id,
    title: `${sender.displayName}: ${formatJobLabel(job)}`,
    body: message.text === null ? "Sent a photo" : createExcerpt(message.text),
  });
}
