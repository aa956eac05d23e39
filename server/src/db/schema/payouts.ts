import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  date,
  foreignKey,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { mechanicProfiles } from "./mechanics.ts";
import { users } from "./users.ts";

export const payoutStatus = pgEnum("payout_status", [
  "scheduled",
  "sent",
  "failed",
]);

export const payoutFailureReason = pgEnum("payout_failure_reason", [
  "declined",
  "voided",
  "returned",
]);

export type PayoutFailureReason =
  (typeof payoutFailureReason.enumValues)[number];

export const payouts = pgTable(
  "payouts",
  {
    id: uuid().primaryKey().defaultRandom(),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    status: payoutStatus().notNull(),
    /** The sum of its earning entries, which can exceed a 32-bit integer. A failed payout keeps the amount but not the entries. */
    amountCents: bigint({ mode: "number" }).notNull(),
    /** The payout date at the mechanic's base. */
    scheduledFor: date().notNull(),
    /** When that date starts there. */
    dueAt: createTimestampColumn().notNull(),
    /** Once set, the amount is frozen. The status stays "scheduled" until the processor answers. */
    sendingStartedAt: createTimestampColumn(),
    processorOrderId: text(),
    failureReason: payoutFailureReason(),
    /** When the mechanic replaced the account, or a later payout was sent. */
    failureResolvedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex("payouts_open_key")
      .on(table.scheduledFor, table.mechanicId)
      .where(sql`${table.sendingStartedAt} is null`),
    index("payouts_mechanic_index").on(table.mechanicId, table.dueAt, table.id),
    index("payouts_unsent_index")
      .on(table.mechanicId, table.dueAt)
      .where(sql`${table.status} <> 'sent'`),
    index("payouts_due_index")
      .on(table.dueAt)
      .where(sql`${table.sendingStartedAt} is null`),
    index("payouts_sending_index")
      .on(table.sendingStartedAt)
      .where(
        sql`${table.status} = 'scheduled' and ${table.sendingStartedAt} is not null`,
      ),
    check("payouts_amount_check", sql`${table.amountCents} > 0`),
    check(
      "payouts_sending_check",
      sql`${table.status} = 'scheduled' or ${table.sendingStartedAt} is not null`,
    ),
  ],
);

/** An account that awaits the processor's identity checks. The profile's account stays in use until they pass. */
export const pendingPayoutAccounts = pgTable(
  "pending_payout_accounts",
  {
    mechanicId: uuid().primaryKey(),
    accountId: text().notNull(),
    accountLast4: text().notNull(),
    /** Null while the processor needs nothing from the mechanic. */
    verificationUrl: text(),
    checkedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    foreignKey({
      name: "pending_payout_accounts_profile_fk",
      columns: [table.mechanicId],
      foreignColumns: [mechanicProfiles.userId],
    }).onDelete("cascade"),
  ],
);

export type PendingPayoutAccountRow = typeof pendingPayoutAccounts.$inferSelect;
export type PayoutRow = typeof payouts.$inferSelect;
