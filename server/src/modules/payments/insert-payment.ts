import { and, eq } from "drizzle-orm";
import type { PgInsertValue } from "drizzle-orm/pg-core";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { RequestKey } from "../../db/idempotency.ts";
import type { OperatorAccountRow } from "../../db/schema/accounts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import {
  getAgreedPriceTerms,
  getPriceRates,
} from "../../domain/jobs/job-price.ts";
import type { CardSummary } from "../../domain/payments/card.ts";
import {
  calculatePrice,
  type PriceAmounts,
} from "../../domain/pricing/calculate-price.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { isPaymentPending } from "../../services/payments/payment-rows.ts";

type PaymentValues = RequestKey &
  PriceAmounts &
  Partial<PgInsertValue<typeof payments>>;

export function calculateAmountsDue(
  job: JobRow,
  account: OperatorAccountRow,
): PriceAmounts {
  return calculatePrice(getAgreedPriceTerms(job), getPriceRates(job, account));
}

/** An account has at most one, because each payment can change the next one's discount. */
export async function findPendingPayment(
  db: Database,
  accountId: string,
): Promise<PaymentRow | undefined> {
  const [payment] = await db
    .select()
    .from(payments)
    .where(and(eq(payments.operatorId, accountId), isPaymentPending));
  return payment;
}

export async function insertPayment(
  { db, now }: Transaction,
  { id: jobId, operatorId, mechanicId }: JobRow,
  values: PaymentValues & Pick<PaymentRow, "status">,
): Promise<PaymentRow> {
  if (mechanicId === null) {
    throw new Error(`job ${jobId} has no mechanicId to pay`);
  }

  const rows = await db
    .insert(payments)
    .values({ ...values, jobId, operatorId, mechanicId, createdAt: now })
    .returning();
  return getFirstRow(rows);
}

/** Freezes the amounts before the processor is called. `actorId` is null for an automatic charge. */
export async function insertPendingCharge(
  transaction: Transaction,
  job: JobRow,
  actorId: string | null,
  values: PaymentValues & CardSummary,
): Promise<PaymentRow> {
  const payment = await insertPayment(transaction, job, {
    ...values,
    status: "pending",
    isAutomatic: actorId === null,
  });
  await updateJob(transaction, job);
  await recordJobEvent(transaction, job.id, {
    type: "payment_started",
    actorId,
    paymentId: payment.id,
  });
  return payment;
}
