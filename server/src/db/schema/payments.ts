import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  index,
  integer,
  pgEnum,
  pgSequence,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { operatorAccounts } from "./accounts.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const paymentStatus = pgEnum("payment_status", [
  "pending",
  "captured",
  "failed",
  "refunded",
]);

export const paymentFailureReason = pgEnum("payment_failure_reason", [
  "declined",
  "voided",
  "unconfirmed",
]);

export const paymentMethod = pgEnum("payment_method", ["card", "direct"]);

export const refundStatus = pgEnum("refund_status", [
  "pending",
  "refunded",
  "failed",
]);

export type PaymentStatus = (typeof paymentStatus.enumValues)[number];
export type PaymentFailureReason =
  (typeof paymentFailureReason.enumValues)[number];

export const invoiceNumbers = pgSequence("invoice_numbers", {
  startWith: 1001,
});

export const nextInvoiceNumber = sql<number>`nextval(${invoiceNumbers.seqName})`;

export const payments = pgTable(
  "payments",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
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

    method: paymentMethod().notNull().default("card"),
    /** True if the server started it, on the card on file. */
    isAutomatic: boolean().notNull().default(false),
    // Null for a direct payment.
    cardBrand: text(),
    cardLast4: text(),
    /** The card on file while the payment is pending, so that a retry charges the same card. */
    cardToken: text(),
    /** Set while the charge awaits the cardholder's confirmation. */
    confirmationUrl: text(),
    processorOrderId: text(),
    failureReason: paymentFailureReason(),
    createdAt: createTimestampColumn().notNull(),
    capturedAt: createTimestampColumn(),
    /** Set to `nextInvoiceNumber` at capture. */
    invoiceNumber: integer(),
  },
  (table) => [
    uniqueIndex("payments_client_id_key").on(table.jobId, table.clientId),
    uniqueIndex("payments_job_key")
      .on(table.jobId)
      .where(sql`${table.status} <> 'failed'`),
    uniqueIndex("payments_pending_key")
      .on(table.operatorId)
      .where(sql`${table.status} = 'pending'`),
    index("payments_mechanic_index").on(table.mechanicId, table.capturedAt),
    index("payments_operator_index").on(table.operatorId, table.capturedAt),
    index("payments_captured_index").on(table.capturedAt),
    uniqueIndex("payments_invoice_number_key").on(table.invoiceNumber),
    check(
      "payments_invoice_check",
      sql`(${table.invoiceNumber} is null) = (${table.capturedAt} is null)`,
    ),
    check(
      "payments_total_check",
      sql`${table.totalCents} = ${table.mechanicNetCents} + ${table.platformFeeCents} - ${table.discountCents}`,
    ),
  ],
);

/** A refund of part or all of a payment, which is "refunded" once nothing is left. The dispatcher's reason is in the audit log. */
export const refunds = pgTable(
  "refunds",
  {
    id: uuid().primaryKey().defaultRandom(),
    paymentId: uuid()
      .notNull()
      .references(() => payments.id),
    dispatcherId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    status: refundStatus().notNull(),
    amountCents: integer().notNull(),
    /** The platform bears it unless `earningEntries` has a debit for the refund. */
    mechanicShareCents: integer().notNull(),
    processorOrderId: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("refunds_client_id_key").on(table.paymentId, table.clientId),
    uniqueIndex("refunds_pending_key")
      .on(table.paymentId)
      .where(sql`${table.status} = 'pending'`),
    index("refunds_created_index").on(table.createdAt),
    check(
      "refunds_amount_check",
      sql`${table.amountCents} > 0 and ${table.mechanicShareCents} >= 0`,
    ),
  ],
);

/** An account's card on file. The card's number stays with the processor. */
export const savedCards = pgTable("saved_cards", {
  accountId: uuid()
    .primaryKey()
    .references(() => operatorAccounts.id),
  cardToken: text().notNull(),
  cardBrand: text().notNull(),
  cardLast4: text().notNull(),
  expiryMonth: integer().notNull(),
  expiryYear: integer().notNull(),
  savedAt: createTimestampColumn().notNull(),
});

export type SavedCardRow = typeof savedCards.$inferSelect;
export type PaymentRow = typeof payments.$inferSelect;
export type RefundRow = typeof refunds.$inferSelect;
