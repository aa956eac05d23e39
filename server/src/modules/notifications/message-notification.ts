import { and, isNull, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Transaction } from "../../db/transaction.ts";
import { notifications } from "./tables.ts";

const isMessageNotification = sql`${notifications.type} = 'message'
  and ${notifications.jobId} = ${sql.placeholder("jobId")}
  and ${notifications.userId} = ${sql.placeholder("userId")}`;

const deleteQuery = definePreparedQuery((db) =>
  db
    .delete(notifications)
    .where(isMessageNotification)
    .prepare("delete_message_notification"),
);

const markReadQuery = definePreparedQuery((db) =>
  db
    .update(notifications)
    .set({ readAt: sql`${sql.placeholder("now")}` })
    .where(and(isMessageNotification, isNull(notifications.readAt)))
    .prepare("mark_message_notification_read"),
);

export async function deleteMessageNotification(
  db: Database,
  userId: string,
  jobId: string,
): Promise<void> {
  await deleteQuery(db).execute({ userId, jobId });
}

export async function markMessageNotificationRead(
  { db, now }: Transaction,
  userId: string,
  jobId: string,
): Promise<void> {
  await markReadQuery(db).execute({ userId, jobId, now });
}
