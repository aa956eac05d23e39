import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import type { NotificationEvent } from "./schemas.ts";
import { notifications } from "./tables.ts";

export interface NotificationContent extends NotificationEvent {
  /** Required when `title` or `body` quotes another user's name or words. */
  sourceUserId?: string;
}

const insertNotificationsQuery = definePreparedQuery((db) =>
  db
    .insert(notifications)
    .select(
      sql`select gen_random_uuid(), id, ${sql.placeholder("type")}, ${sql.placeholder("jobId")},
        ${sql.placeholder("sourceUserId")}, ${sql.placeholder("alertRound")}, ${sql.placeholder("title")},
        ${sql.placeholder("body")}, ${sql.placeholder("now")}, null
      from users where id = any(${sql.placeholder("userIds")}) and deleted_at is null`,
    )
    .onConflictDoNothing()
    .returning({ id: notifications.id })
    .prepare("insert_notifications"),
);

/** Adds a row to each user's inbox and enqueues its delivery. An alert that is already stored is skipped. */
export async function storeNotifications(
  db: Database,
  userIds: string[],
  content: NotificationContent,
  now: Date,
): Promise<void> {
  const rows = await insertNotificationsQuery(db).execute({
    sourceUserId: null,
    alertRound: null,
    ...content,
    userIds,
    now,
  });

  if (rows.length > 0) {
    await enqueueTasks(db, "deliver_notifications", [
      { notificationIds: rows.map((row) => row.id) },
    ]);
  }
}
