import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { MessageRow } from "../../db/schema/messages.ts";
import { notifications } from "../../db/schema/notifications.ts";
import type { UserRow } from "../../db/schema/users.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { createExcerpt } from "../../utils/format.ts";

function isMessageNotification(jobId: string): SQL | undefined {
  return and(eq(notifications.type, "message"), eq(notifications.jobId, jobId));
}

/** Replaces the chat's previous notification, so a burst takes one inbox row and one pending push. */
export async function notifyRecipients(
  transaction: Transaction,
  participantIds: string[],
  {
    job,
    sender,
    message,
  }: { job: JobRow; sender: UserRow; message: MessageRow },
): Promise<void> {
  const recipientIds = participantIds.filter((userId) => userId !== sender.id);

  await transaction.db
    .delete(notifications)
    .where(
      and(
        isMessageNotification(job.id),
        inArray(notifications.userId, recipientIds),
      ),
    );
  await notifyUsers(transaction, recipientIds, {
    type: "message",
    jobId: job.id,
    sourceUserId: sender.id,
    title: `${sender.displayName}: ${formatJobLabel(job)}`,
    body: message.text === null ? "Sent a photo" : createExcerpt(message.text),
  });
}

export function markMessageNotificationRead(
  transaction: Transaction,
  readerId: string,
  jobId: string,
): Promise<void> {
  return markNotificationsRead(
    transaction,
    readerId,
    isMessageNotification(jobId),
  );
}
