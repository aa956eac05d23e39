import { eq, getTableColumns } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  payments,
  refunds,
  type PaymentRow,
  type RefundRow,
} from "../../db/schema/payments.ts";
import {
  calculateRefundableAmounts,
  type RefundAmounts,
} from "../../domain/payments/refund-share.ts";

export async function getRefund(
  db: Database,
  refundId: string,
): Promise<RefundRow> {
  return getFirstRow(
    await db.select().from(refunds).where(eq(refunds.id, refundId)),
  );
}

/** Includes the pending and the failed ones. */
export function listJobRefunds(
  db: Database,
  jobId: string,
): Promise<RefundRow[]> {
  return db
    .select(getTableColumns(refunds))
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(payments.jobId, jobId));
}

/** What the refunds that have succeeded leave of the payment's total and net. */
export async function getRefundableAmounts(
  db: Database,
  payment: PaymentRow,
): Promise<RefundAmounts> {
  const jobRefunds = await listJobRefunds(db, payment.jobId);

  return calculateRefundableAmounts(
    payment,
    jobRefunds.filter((refund) => refund.status === "refunded"),
  );
}
