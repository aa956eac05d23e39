import { and, eq, ne } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";

export const isPaymentPending = eq(payments.status, "pending");

export async function getPayment(
  db: Database,
  paymentId: string,
): Promise<PaymentRow> {
  return getFirstRow(
    await db.select().from(payments).where(eq(payments.id, paymentId)),
  );
}

/** The job's pending, captured or refunded payment. It has at most one. */
export async function findJobPayment(
  db: Database,
  jobId: string,
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.jobId, jobId), ne(payments.status, "failed")));
  return payment;
}

export async function getJobPayment(
  db: Database,
  jobId: string,
): Promise<PaymentRow> {
  const payment = await findJobPayment(db, jobId);
  if (!payment) {
    throw new Error(
      `job ${jobId} has no pending, captured or refunded payment`,
    );
  }

  return payment;
}
