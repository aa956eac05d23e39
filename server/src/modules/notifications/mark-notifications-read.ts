import { and, eq, isNull, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { isVisibleToRecipient } from "../../services/notifications/queries.ts";
import { notifications } from "../../db/schema/notifications.ts";

export async function markNotificationRead(
  { db, clock }: ServerContext,
  reader: Actor,
  notificationId: string,
): Promise<void> {
  const { rowCount } = await db
    .update(notifications)
    .set({ readAt: sql`coalesce(${notifications.readAt}, ${clock.now()})` })
    .where(
      and(
        eq(notifications.id, notificationId),
        eq(notifications.userId, reader.id),
      ),
    );

  if (rowCount === 0) {
    throw createNotFoundError("Notification");
  }
}

export async function markAllNotificationsRead(
  { db, clock }: ServerContext,
  reader: Actor,
): Promise<void> {
  await db
    .update(notifications)
    .set({ readAt: clock.now() })
    .where(
      and(
        eq(notifications.userId, reader.id),
        isNull(notifications.readAt),
        isVisibleToRecipient,
      ),
    );
}
