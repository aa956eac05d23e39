import { and, isNull, sql } from "drizzle-orm";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Transaction } from "../../db/transaction.ts";
import { notifications } from "../../db/schema/notifications.ts";

const isMessageNotification = sql`${notifications.type} = 'message'
  and ${notifications.jobId} = ${sql.placeholder("jobId")}
  and ${notifications.userId} = ${sql.placeholder("userId")}`;

const markReadQuery = definePreparedQuery((db) =>
  db
    .update(notifications)
    .set({ readAt: sql`${sql.placeholder("now")}` })
    .where(and(isMessageNotification, isNull(notifications.readAt)))
    .prepare("mark_message_notification_read"),
);

export async function markMessageNotificationRead(
  { db, now }: Transaction,
  userId: string,
  jobId: string,
): Promise<void> {
  await markReadQuery(db).execute({ userId, jobId, now });
}
