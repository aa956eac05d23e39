import { and, isNull, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { users } from "../../db/schema/users.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { NotificationContent } from "../../domain/notifications/notification-content.ts";
import { requiresJobAccess } from "../../domain/notifications/notification-types.ts";
import { enqueueTasks } from "../tasks/enqueue-tasks.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";

interface StoredNotification {
  id: string;
  userId: string;
}

function selectValue(name: string, value: unknown): SQL.Aliased {
  return sql`${value}`.as(name);
}

/** A condition on `users`. False for an operator who is not a member of the job's account. */
function isNotFormerMember(jobId: string): SQL {
  return sql`(${users.role} <> 'operator' or exists (
    select from ${accountMembers} join ${jobs} on ${jobs.operatorId} = ${accountMembers.accountId}
    where ${accountMembers.userId} = ${users.id} and ${jobs.id} = ${jobId}
  ))`;
}

/** Skips a deleted user, one who may not see the job, and one who already has this round's alert. */
function insertNotifications(
  db: Database,
  userIds: string[],
  content: NotificationContent,
  now: Date,
): Promise<StoredNotification[]> {
  // Drizzle throws unless the selected keys are the table's columns, in the table's order.
  const rows = db
    .select({
      id: sql`gen_random_uuid()`.as("id"),
      userId: users.id,
      type: selectValue("type", content.type),
      jobId: selectValue("jobId", content.jobId),
      sourceUserId: selectValue("sourceUserId", content.sourceUserId ?? null),
      alertRound: selectValue("alertRound", content.alertRound ?? null),
      mechanicId: selectValue("mechanicId", content.mechanicId ?? null),
      title: selectValue("title", content.title),
      body: selectValue("body", content.body),
      createdAt: selectValue("createdAt", now),
      readAt: selectValue("readAt", null),
      isEmailDeferred: selectValue("isEmailDeferred", false),
      isActionRequired: selectValue(
        "isActionRequired",
        content.isActionRequired ?? false,
      ),
    })
    .from(users)
    .where(
      and(
        // One array parameter, because an alert can have thousands of recipients.
        sql`${users.id} = any(${sql.param(userIds)})`,
        isNull(users.deletedAt),
        content.jobId === null ? undefined : isNotFormerMember(content.jobId),
        requiresJobAccess(content) ? hasJobAccess(users.id) : undefined,
      ),
    );

  return db
    .insert(notifications)
    .select(rows)
    .onConflictDoNothing()
    .returning({ id: notifications.id, userId: notifications.userId });
}

/** Adds a row to each user's inbox, enqueues its push or email, and emits `inbox:changed`. */
export async function storeNotifications(
  { db, now, emitAfterCommit }: Transaction,
  userIds: string[],
  content: NotificationContent,
): Promise<StoredNotification[]> {
  if (userIds.length === 0) {
    return [];
  }

  const rows = await insertNotifications(db, userIds, content, now);
  if (rows.length > 0) {
    await enqueueTasks(db, "deliver_notifications", [
      { notificationIds: rows.map((row) => row.id) },
    ]);
    emitAfterCommit(
      rows.map((row) => row.userId),
      "inbox:changed",
      {},
    );
  }

  return rows;
}
