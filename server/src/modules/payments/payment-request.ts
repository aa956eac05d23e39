import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { findRepeatedRowId, type RequestKey } from "../../db/idempotency.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";
import { createConflictError } from "../../errors.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import { formatCents } from "../../utils/format.ts";

/** The job's payment that an earlier request with `requestKey` created. */
export async function findRepeatedPayment(
  db: Database,
  jobId: string,
  requestKey: RequestKey,
): Promise<PaymentRow | undefined> {
  const paymentId = await findRepeatedRowId(
    db,
    payments,
    eq(payments.jobId, jobId),
    requestKey,
  );

  return paymentId ? getPayment(db, paymentId) : undefined;
}

/** `advice` follows the new total in the 409's title. */
export function assertExpectedTotal(
  totalCents: number,
  expectedTotalCents: number,
  advice: string,
): void {
  if (totalCents !== expectedTotalCents) {
    throw createConflictError(
      "total_changed",
      `The total is now ${formatCents(totalCents)}. ${advice}`,
      `totalCents is ${totalCents}, expectedTotalCents is ${expectedTotalCents}`,
    );
  }
}
