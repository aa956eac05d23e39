import type { Transaction } from "../../db/transaction.ts";
import { storeNotifications, type NotificationContent } from "./queries.ts";
import { notificationEventSchema } from "../../domain/notifications/schemas.ts";

/** Stores the notification in the caller's transaction. After commit it is emitted, then pushed or emailed. */
export async function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  if (userIds.length === 0) {
    return;
  }

  const recipientIds = await storeNotifications(
    transaction.db,
    userIds,
    content,
    transaction.now,
  );
  transaction.emitAfterCommit(
    recipientIds,
    "notification:new",
    notificationEventSchema.parse(content),
  );
}
