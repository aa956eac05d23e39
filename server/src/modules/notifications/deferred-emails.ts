import { and, inArray } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  notifications,
  type NotificationRow,
} from "../../db/schema/notifications.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { enqueueEmails } from "./enqueue-emails.ts";
import { PUSH_TIMEOUT_MS } from "./send-push.ts";

const DEFERRAL_MS = 2 * PUSH_TIMEOUT_MS;

/** Each email is enqueued after `DEFERRAL_MS`, however slow push is, unless a device accepts its push first. */
export async function deferEmails(
  db: Database,
  notificationIds: string[],
): Promise<void> {
  if (notificationIds.length === 0) {
    return;
  }

  await db
    .update(notifications)
    .set({ isEmailDeferred: true })
    .where(inArray(notifications.id, notificationIds));
  await enqueueTasks(db, "release_deferred_emails", [{ notificationIds }], {
    delayMs: DEFERRAL_MS,
  });
}

/** Returns each row to the first caller only, so a notification becomes at most one email. */
export function clearDeferredEmails(
  db: Database,
  notificationIds: string[],
): Promise<NotificationRow[]> {
  return db
    .update(notifications)
    .set({ isEmailDeferred: false })
    .where(
      and(
        inArray(notifications.id, notificationIds),
        notifications.isEmailDeferred,
      ),
    )
    .returning();
}

export function releaseDeferredEmails(
  context: ServerContext,
  { notificationIds }: TaskPayloads["release_deferred_emails"],
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    const unpushedNotifications = await clearDeferredEmails(
      db,
      notificationIds,
    );
    await enqueueEmails(db, unpushedNotifications);
  });
}
