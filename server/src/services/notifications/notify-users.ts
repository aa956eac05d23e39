import type { Transaction } from "../../db/transaction.ts";
import type { NotificationContent } from "../../domain/notifications/notification-content.ts";
import { storeNotifications } from "./store-notifications.ts";

/** Stores the notification in the caller's transaction. After commit it is emitted, then pushed or emailed. */
export async function notifyUsers(
  transaction: Transaction,
  userIds: string[],
  content: NotificationContent,
): Promise<void> {
  const rows = await storeNotifications(transaction, userIds, content);

  for (const { id, userId } of rows) {
    transaction.emitAfterCommit([userId], "notification:new", {
      id,
      ...content,
    });
  }
}
