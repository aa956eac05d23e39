import { index, pgEnum, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { operatorAccounts } from "./accounts.ts";
import { jobs } from "./jobs.ts";
import { refunds } from "./payments.ts";
import { qualification } from "./mechanics.ts";
import { users } from "./users.ts";

export const auditAction = pgEnum("audit_action", [
  "approve_mechanic",
  "reject_mechanic",
  "suspend_mechanic",
  "reinstate_mechanic",
  "approve_qualifications",
  "reject_qualifications",
  "view_id_image",
  "alert_again",
  "complete_job",
  "close_job",
  "refund",
  "confirm_direct_payment",
  "resolve_incident_report",
  "invite_mechanic",
  "suspend_operator",
  "reinstate_operator",
  "remove_review",
  "keep_review",
]);

export type AuditAction = (typeof auditAction.enumValues)[number];

export const auditEvents = pgTable(
  "audit_events",
  {
    id: uuid().primaryKey().defaultRandom(),
    dispatcherId: uuid()
      .notNull()
      .references(() => users.id),
    action: auditAction().notNull(),
    jobId: uuid().references(() => jobs.id),
    mechanicId: uuid().references(() => users.id),
    operatorId: uuid().references(() => operatorAccounts.id),
    refundId: uuid().references(() => refunds.id),
    reason: text(),
    // The pending qualifications that a decision on a mechanic settled.
    approvedQualifications: qualification().array().notNull().default([]),
    refusedQualifications: qualification().array().notNull().default([]),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("audit_events_created_index").on(table.createdAt, table.id),
    index("audit_events_job_index").on(table.jobId),
    index("audit_events_operator_index").on(table.operatorId),
    index("audit_events_mechanic_index").on(table.mechanicId, table.action),
  ],
);

export type AuditEventRow = typeof auditEvents.$inferSelect;
