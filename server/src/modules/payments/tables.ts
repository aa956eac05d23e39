import { sql } from "drizzle-orm";
import {
  check,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../../db/columns.ts";
import { jobs } from "../jobs/tables.ts";
import { users } from "../users/tables.ts";

export const paymentStatus = pgEnum("payment_status", [
  "pending",
  "captured",
  "failed",
  "refunded",
]);

export type PaymentStatus = (typeof paymentStatus.enumValues)[number];

export const payments = pgTable(
  "payments",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    status: paymentStatus().notNull(),

    labourCents: integer().notNull(),
    calloutCents: integer().notNull(),
    partsCents: integer().notNull(),
    discountCents: integer().notNull(),
    totalCents: integer().notNull(),
    platformFeeCents: integer().notNull(),
    mechanicNetCents: integer().notNull(),

    cardBrand: text().notNull(),
    cardLast4: text().notNull(),
    processorOrderId: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("payments_client_id_key").on(table.jobId, table.clientId),
    uniqueIndex("payments_job_key")
      .on(table.jobId)
      .where(sql`${table.status} <> 'failed'`),
    uniqueIndex("payments_pending_key")
      .on(table.operatorId)
      .where(sql`${table.status} = 'pending'`),
    check(
      "payments_total_check",
      sql`${table.totalCents} = ${table.mechanicNetCents} + ${table.platformFeeCents} - ${table.discountCents}`,
    ),
  ],
);

export type PaymentRow = typeof payments.$inferSelect;
