import { and, eq, inArray, type SQL } from "drizzle-orm";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { ConversationKey } from "../../db/schema/messages.ts";
import { notifications } from "../../db/schema/notifications.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { createExcerpt } from "../../utils/format.ts";
import type { Message } from "../../views/messages/schemas.ts";

function isMessageNotification(key: ConversationKey): SQL | undefined {
  return and(
    eq(notifications.type, "message"),
    isInConversation(notifications, key),
  );
}

/** Replaces the conversation's previous notification, so a burst takes one inbox row and one pending push. */
export async function notifyRecipients(
  transaction: Transaction,
  recipientIds: string[],
  job: JobRow,
  message: Message,
): Promise<void> {
  await transaction.db
    .delete(notifications)
    .where(
      and(
        isMessageNotification(message),
        inArray(notifications.userId, recipientIds),
      ),
    );
  await notifyUsers(transaction, recipientIds, {
    type: "message",
    jobId: job.id,
    mechanicId: message.mechanicId,
    sourceUserId: message.senderId,
    title: `${message.senderName}: ${formatJobLabel(job)}`,
    body: message.text === null ? "Sent a photo" : createExcerpt(message.text),
  });
}

export function markMessageNotificationRead(
  transaction: Transaction,
  readerId: string,
  key: ConversationKey,
): Promise<void> {
  return markNotificationsRead(
    transaction,
    readerId,
    isMessageNotification(key),
  );
}
