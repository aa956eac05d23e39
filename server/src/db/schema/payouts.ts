import { sql } from "drizzle-orm";
import {
  bigint,
  check,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const payoutStatus = pgEnum("payout_status", [
  "scheduled",
  "sent",
  "failed",
]);

export const payouts = pgTable(
  "payouts",
  {
    id: uuid().primaryKey().defaultRandom(),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    status: payoutStatus().notNull(),
    /** The sum of several payments can exceed a 32-bit integer. */
    amountCents: bigint({ mode: "number" }).notNull(),
    /** Midnight UTC at the start of the payout date. */
    scheduledFor: createTimestampColumn().notNull(),
    /** Once set, the amount is frozen. The status stays "scheduled" until the processor answers. */
    sendingStartedAt: createTimestampColumn(),
    processorOrderId: text(),
  },
  (table) => [
    uniqueIndex("payouts_open_key")
      .on(table.scheduledFor, table.mechanicId)
      .where(sql`${table.sendingStartedAt} is null`),
    index("payouts_mechanic_index").on(
      table.mechanicId,
      table.scheduledFor,
      table.id,
    ),
    index("payouts_unsent_index")
      .on(table.mechanicId, table.scheduledFor)
      .where(sql`${table.status} = 'scheduled'`),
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

export type PayoutRow = typeof payouts.$inferSelect;
