import { and, eq, inArray, isNotNull } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { sessions } from "../auth/tables.ts";
import { notifications } from "./tables.ts";

export async function deliverNotifications(
  { db, pushSender }: ServerContext,
  { notificationIds }: TaskPayloads["deliver_notifications"],
): Promise<void> {
  const targets = await db
    .select({ notification: notifications, pushToken: sessions.pushToken })
    .from(notifications)
    .innerJoin(sessions, eq(sessions.userId, notifications.userId))
    .where(
      and(
        inArray(notifications.id, notificationIds),
        isNotNull(sessions.pushToken),
      ),
    );

  await Promise.all(
    targets.map(
      ({ notification: { id, type, jobId, title, body }, pushToken }) =>
        pushToken === null
          ? undefined
          : pushSender?.send(pushToken, title, body, {
              notificationId: id,
              type,
              jobId,
            }),
    ),
  );
}
