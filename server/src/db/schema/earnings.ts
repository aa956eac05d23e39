import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { payments, refunds } from "./payments.ts";
import { payouts } from "./payouts.ts";
import { users } from "./users.ts";

/**
 * The mechanic's ledger: one credit for each captured payment, and one debit for each refund share that
 * the mechanic bears. Only `payoutId` ever changes, under the lock of the mechanic's profile.
 */
export const earningEntries = pgTable(
  "earning_entries",
  {
    id: uuid().primaryKey().defaultRandom(),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    /** Null for a credit. */
    refundId: uuid().references(() => refunds.id),
    amountCents: integer().notNull(),
    /** The operator paid the mechanic, so the entry is never held or paid out. */
    isPaidDirectly: boolean().notNull().default(false),
    /** Null while the entry is held. All entries of one payment have the same payout. */
    payoutId: uuid().references(() => payouts.id),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("earning_entries_credit_key")
      .on(table.paymentId)
      .where(sql`${table.refundId} is null`),
    uniqueIndex("earning_entries_refund_key").on(table.refundId),
    index("earning_entries_job_index").on(table.jobId),
    index("earning_entries_mechanic_index").on(
      table.mechanicId,
      table.createdAt,
    ),
    index("earning_entries_held_index")
      .on(table.mechanicId)
      .where(sql`${table.payoutId} is null and not ${table.isPaidDirectly}`),
    index("earning_entries_payout_index").on(table.payoutId),
    check(
      "earning_entries_sign_check",
      sql`(${table.refundId} is not null) = (${table.amountCents} < 0)`,
    ),
  ],
);
