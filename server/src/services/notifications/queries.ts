import { and, inArray, isNull, sql, type SQL } from "drizzle-orm";
import type { NodePgQueryResultHKT } from "drizzle-orm/node-postgres";
import type { PgInsert } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import {
  createRawPlaceholder,
  definePreparedQuery,
  isAnyOfIds,
} from "../../db/prepared-query.ts";
import { createEnqueueExpression } from "../../queue/enqueue-tasks.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import { users } from "../../db/schema/users.ts";
import { TYPES_VISIBLE_WITHOUT_JOB_ACCESS } from "../../domain/notifications/notification-types.ts";
import type { NotificationEvent } from "../../domain/notifications/schemas.ts";
import { notifications } from "../../db/schema/notifications.ts";

export interface NotificationContent extends NotificationEvent {
  /** Required when `title` or `body` quotes another user's name or words. */
  sourceUserId?: string;
}

/** A mechanic who is not approved neither sees nor receives notifications about jobs. */
export const isVisibleToRecipient = sql`(
  ${notifications.jobId} is null
  or ${inArray(notifications.type, TYPES_VISIBLE_WITHOUT_JOB_ACCESS).inlineParams()}
  or ${hasJobAccess(notifications.userId)}
)`;

function selectPlaceholder(name: string): SQL.Aliased {
  return createRawPlaceholder(name).as(name);
}

/** Inserts one row for each user whose account exists. Execute it with `getInsertParameters`. */
export function createNotificationsInsert(
  db: Database,
): PgInsert<typeof notifications, NodePgQueryResultHKT> {
  // Drizzle throws unless the selected keys are the table's columns, in the table's order.
  return db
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
          createdAt: selectPlaceholder("now"),
          readAt: sql`null`.as("readAt"),
          isEmailDeferred: sql`false`.as("isEmailDeferred"),
        })
        .from(users)
        .where(and(isAnyOfIds(users.id, "userIds"), isNull(users.deletedAt))),
    )
    .$dynamic();
}

export function getInsertParameters(
  userIds: string[],
  content: NotificationContent,
  now: Date,
): Record<string, unknown> {
  return {
    userIds,
    now,
    sourceUserId: null,
    alertRound: null,
    ...content,
  };
}

const storeNotificationsQuery = definePreparedQuery((db) => {
  const inserted = db.$with("inserted").as(
    createNotificationsInsert(db)
      // The new id cancels the pending delivery of the replaced notification.
      .onConflictDoUpdate({
        target: [notifications.jobId, notifications.userId],
        targetWhere: sql`${notifications.type} = 'message'`,
        set: {
          id: sql`excluded.id`,
          title: sql`excluded.title`,
          body: sql`excluded.body`,
          createdAt: sql`excluded.created_at`,
          readAt: sql`null`,
        },
      })
      .returning({
        id: notifications.id,
        userId: notifications.userId,
        isVisible: sql<boolean>`${isVisibleToRecipient}`.as("is_visible"),
      }),
  );

  return db
    .with(inserted)
    .select({
      recipientIds: sql<string[]>`json_agg(${inserted.userId})`,
      taskId: createEnqueueExpression(
        "deliver_notifications",
        sql`json_build_object('notificationIds', json_agg(${inserted.id}))`,
      ),
    })
    .from(inserted)
    .where(sql`${inserted.isVisible}`)
    .having(sql`count(*) > 0`)
    .prepare("store_notifications");
});

/**
 * Adds a row to each user's inbox and enqueues its delivery. A message notification replaces the
 * chat's previous one, so a burst takes one row. Returns the ids of the users who can see their row.
 */
export async function storeNotifications(
  db: Database,
  userIds: string[],
  content: NotificationContent,
  now: Date,
): Promise<string[]> {
  const [row] = await storeNotificationsQuery(db).execute(
    getInsertParameters(userIds, content, now),
  );

  return row ? row.recipientIds : [];
}
