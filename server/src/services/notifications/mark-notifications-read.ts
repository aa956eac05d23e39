import { and, eq, isNull, type SQL } from "drizzle-orm";
import { notifications } from "../../db/schema/notifications.ts";
import type { Transaction } from "../../db/transaction.ts";

/** Marks those of the user's notifications that meet `condition`, and tells each of the user's devices. */
export async function markNotificationsRead(
  { db, now, emitAfterCommit }: Transaction,
  userId: string,
  condition: SQL | undefined,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ readAt: now })
    .where(
      and(
        eq(notifications.userId, userId),
        isNull(notifications.readAt),
        condition,
      ),
    );

  if (rowCount !== 0) {
    emitAfterCommit([userId], "inbox:changed", {});
  }
}
