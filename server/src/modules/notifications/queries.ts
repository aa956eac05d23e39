import { and, inArray, isNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import { hasJobAccess } from "../mechanics/has-job-access.ts";
import { users } from "../users/tables.ts";
import { TYPES_VISIBLE_WITHOUT_JOB_ACCESS } from "./notification-types.ts";
import type { NotificationEvent } from "./schemas.ts";
import { notifications } from "./tables.ts";

export interface NotificationContent extends NotificationEvent {
  /** Required when `title` or `body` quotes another user's name or words. */
  sourceUserId?: string;
}

/** A mechanic who is not approved neither sees nor receives notifications about jobs. */
export const isVisibleToRecipient = sql`(
  ${notifications.jobId} is null
  or ${inArray(notifications.type, TYPES_VISIBLE_WITHOUT_JOB_ACCESS)}
  or ${hasJobAccess(notifications.userId)}
)`;

function selectPlaceholder(name: string): SQL.Aliased {
  return sql`${sql.placeholder(name)}`.as(name);
}

// Drizzle throws unless the selected keys are the table's columns, in the table's order.
const insertNotificationsQuery = definePreparedQuery((db) =>
  db
    .insert(notifications)
    .select(
      db
        .select({
          id: sql`gen_random_uuid()`.as("id"),
          userId: users.id,
          type: selectPlaceholder("type"),
          jobId: selectPlaceholder("jobId"),
          sourceUserId: selectPlaceholder("sourceUserId"),
          alertRound: selectPlaceholder("alertRound"),
          title: selectPlaceholder("title"),
          body: selectPlaceholder("body"),
          createdAt: selectPlaceholder("createdAt"),
          readAt: sql`null`.as("readAt"),
          isEmailDeferred: sql`false`.as("isEmailDeferred"),
        })
        .from(users)
        .where(
          and(
            sql`${users.id} = any(${sql.placeholder("userIds")})`,
            isNull(users.deletedAt),
          ),
        ),
    )
    .onConflictDoNothing()
    .returning({
      id: notifications.id,
      userId: notifications.userId,
      isVisible: sql<boolean>`${isVisibleToRecipient}`,
    })
    .prepare("insert_notifications"),
);

/**
 * Adds a row to each user's inbox and enqueues its delivery. An alert that is already stored is skipped.
 * Returns the ids of the users who can see their new row.
 */
export async function storeNotifications(
  db: Database,
  userIds: string[],
  content: NotificationContent,
  now: Date,
): Promise<string[]> {
  const rows = await insertNotificationsQuery(db).execute({
    sourceUserId: null,
    alertRound: null,
    ...content,
    userIds,
    createdAt: now,
  });

  const visibleRows = rows.filter((row) => row.isVisible);
  if (visibleRows.length > 0) {
    await enqueueTasks(db, "deliver_notifications", [
      { notificationIds: visibleRows.map((row) => row.id) },
    ]);
  }

  return visibleRows.map((row) => row.userId);
}
