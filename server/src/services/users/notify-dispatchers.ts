import { and, eq, isNull } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import type { NotificationContent } from "../../domain/notifications/notification-content.ts";
import { users } from "../../db/schema/users.ts";

export async function notifyDispatchers(
  transaction: Transaction,
  content: NotificationContent,
): Promise<void> {
  const dispatchers = await transaction.db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, "dispatcher"), isNull(users.deletedAt)));

  const dispatcherIds = dispatchers.map((dispatcher) => dispatcher.id);
  await notifyUsers(transaction, dispatcherIds, content);
}
