import { and, eq, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { payments, refunds, type PaymentRow } from "./tables.ts";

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

export async function hasPendingRefund(
  db: Database,
  jobId: string,
): Promise<boolean> {
  const rows = await db
    .select({ id: refunds.id })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(and(eq(payments.jobId, jobId), eq(refunds.status, "pending")));

  return rows.length > 0;
}
