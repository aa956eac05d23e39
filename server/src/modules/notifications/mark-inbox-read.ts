import { and, eq, inArray } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createNotFoundError } from "../../errors.ts";
import { isVisibleToRecipient } from "../../services/notifications/is-visible-to-recipient.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";

async function assertOwnNotification(
  db: Database,
  reader: Actor,
  notificationId: string,
): Promise<void> {
  const rowCount = await db.$count(
    notifications,
    and(
      eq(notifications.id, notificationId),
      eq(notifications.userId, reader.id),
    ),
  );
  if (rowCount === 0) {
    throw createNotFoundError("Notification");
  }
}

export function markNotificationRead(
  context: ServerContext,
  reader: Actor,
  notificationId: string,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await assertOwnNotification(transaction.db, reader, notificationId);
    await markNotificationsRead(
      transaction,
      reader.id,
      eq(notifications.id, notificationId),
    );
  });
}

/** Without `notificationIds`, marks the whole inbox. */
export function markInboxRead(
  context: ServerContext,
  reader: Actor,
  notificationIds?: string[],
): Promise<void> {
  const condition = notificationIds
    ? inArray(notifications.id, notificationIds)
    : isVisibleToRecipient;

  return runInTransaction(context, (transaction) =>
    markNotificationsRead(transaction, reader.id, condition),
  );
}
