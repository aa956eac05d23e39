import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const notificationType = pgEnum("notification_type", [
  "job_alert",
  "first_quote",
  "new_quote",
  "quote_lost",
  "quote_withdrawn",
  "job_edited",
  "job_matched",
  "job_status",
  "job_cancelled",
  "job_expired",
  "change_request",
  "change_decision",
  "review",
  "team_invitation",
  "team_changed",
  "message",
  "payment_reminder",
  "payment_failed",
  "charge_notice",
  "charge_declined",
  "job_paid",
  "refund",
  "payout",
  "level_change",
  "verification_result",
  "qualification_document",
  "new_application",
  "incident_report",
  "incident_reply",
  "incident_resolved",
  "mechanic_unavailable",
  "mechanic_reinstated",
  "job_replaced",
  "arrival_changed",
  "arrival_overdue",
  "job_attention",
  "account_status",
  "review_decision",
]);

export type NotificationType = (typeof notificationType.enumValues)[number];

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: notificationType().notNull(),
    jobId: uuid().references(() => jobs.id),
    /** The other user whose name or words the text quotes. Deleting that account deletes this row. */
    sourceUserId: uuid().references(() => users.id),
    /** Set on job alerts only. */
    alertRound: integer(),
    /** On a message, it identifies the conversation together with `jobId`. On an application, the applicant. */
    mechanicId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    readAt: createTimestampColumn(),
    /** True while an email waits for a device to accept the push. */
    isEmailDeferred: boolean().notNull().default(false),
    /** Set only for the types whose email policy has `requiresFlag`. */
    isActionRequired: boolean().notNull().default(false),
  },
  (table) => [
    index("notifications_inbox_index").on(
      table.userId,
      table.createdAt,
      table.id,
    ),
    index("notifications_unread_index")
      .on(table.userId)
      .where(sql`${table.readAt} is null`),
    uniqueIndex("notifications_message_key")
      .on(table.jobId, table.mechanicId, table.userId)
      .where(sql`${table.type} = 'message'`),
    index("notifications_source_user_index")
      .on(table.sourceUserId)
      .where(sql`${table.sourceUserId} is not null`),
    uniqueIndex("notifications_alert_key")
      .on(table.jobId, table.userId, table.alertRound)
      .where(sql`${table.type} = 'job_alert'`),
  ],
);

export type NotificationRow = typeof notifications.$inferSelect;
