import { and, eq, getTableColumns, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from "../../db/schema/payments.ts";

/** A literal, so that the partial indexes also serve prepared queries. */
export const isPaymentPending = sql`${payments.status} = 'pending'`;

/** Pending, captured or refunded. A job has at most one such payment. */
export const isPaymentActive = sql`${payments.status} <> 'failed'`;

export async function getPayment(
  db: Database,
  paymentId: string,
): Promise<PaymentRow> {
  return getFirstRow(
    await db.select().from(payments).where(eq(payments.id, paymentId)),
  );
}

/** The job's pending, captured or refunded payment. */
export async function findJobPayment(
  db: Database,
  jobId: string,
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.jobId, jobId), isPaymentActive));
  return payment;
}

export async function listJobRefunds(
  db: Database,
  jobId: string,
): Promise<RefundRow[]> {
  return db
    .select(getTableColumns(refunds))
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(payments.jobId, jobId));
}
