import { and, eq } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { payments, type PaymentRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import {
  getAgreedPriceTerms,
  getPriceRates,
} from "../../domain/jobs/job-price.ts";
import { summarizeCard, type CardSummary } from "../../domain/payments/card.ts";
import {
  calculatePrice,
  type PriceAmounts,
} from "../../domain/pricing/calculate-price.ts";
import { createConflictError } from "../../errors.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";
import {
  getPayment,
  isPaymentPending,
} from "../../services/payments/payment-rows.ts";
import { formatCents } from "../../utils/format.ts";
import type { PayJobRequest } from "./schemas.ts";

async function assertOperatorHasNoPendingPayment(
  db: Database,
  job: JobRow,
): Promise<void> {
  const [pendingPayment] = await db
    .select({ id: payments.id, jobId: payments.jobId })
    .from(payments)
    .where(and(eq(payments.operatorId, job.operatorId), isPaymentPending));

  if (pendingPayment) {
    const jobName =
      pendingPayment.jobId === job.id ? "this job" : "another job";
    throw createConflictError(
      "payment_pending",
      `Your payment for ${jobName} is still being confirmed`,
      `operator ${job.operatorId} has pending payment ${pendingPayment.id}`,
    );
  }
}

function assertExpectedTotal(
  totalCents: number,
  expectedTotalCents: number,
): void {
  if (totalCents !== expectedTotalCents) {
    throw createConflictError(
      "total_changed",
      `The total is now ${formatCents(totalCents)}. Your card was not charged.`,
      `totalCents is ${totalCents}, expectedTotalCents is ${expectedTotalCents}`,
    );
  }
}

async function insertPendingPayment(
  { db, now }: Transaction,
  { id: jobId, operatorId, mechanicId }: JobRow,
  values: RequestKey & PriceAmounts & CardSummary,
): Promise<PaymentRow> {
  if (mechanicId === null) {
    throw new Error(`job ${jobId} has no mechanicId to pay`);
  }

  const rows = await db
    .insert(payments)
    .values({
      ...values,
      jobId,
      operatorId,
      mechanicId,
      status: "pending",
      createdAt: now,
    })
    .returning();
  return getFirstRow(rows);
}

/** The app shows a failure on its job until it is read, which would contradict the new attempt. */
function dismissPaymentFailures(
  transaction: Transaction,
  payer: Actor,
  jobId: string,
): Promise<void> {
  return markNotificationsRead(
    transaction,
    payer.id,
    and(
      eq(notifications.jobId, jobId),
      eq(notifications.type, "payment_failed"),
    ),
  );
}

/** Inserts a pending payment with frozen amounts. A repeated request returns its first payment. */
export async function startPayment(
  transaction: Transaction,
  actor: Actor,
  jobId: string,
  { clientId, expectedTotalCents, card }: PayJobRequest,
): Promise<PaymentRow> {
  const { db, now } = transaction;
  const operator = await lockOperatorAccount(db, getAccountId(actor));
  const job = await lockJobAsParty(db, jobId, actor);

  // A hash of the full card number could be reversed by brute force.
  const cardSummary = summarizeCard(card);
  const requestKey = createRequestKey(clientId, {
    expectedTotalCents,
    ...cardSummary,
  });
  const repeatedPaymentId = await findRepeatedRowId(
    db,
    payments,
    eq(payments.jobId, jobId),
    requestKey,
  );
  if (repeatedPaymentId) {
    return getPayment(db, repeatedPaymentId);
  }

  assertActionAllowed("charge_card", job, actor, now);
  await assertOperatorHasNoPendingPayment(db, job);
  const amounts = calculatePrice(
    getAgreedPriceTerms(job),
    getPriceRates(job, operator),
  );
  assertExpectedTotal(amounts.totalCents, expectedTotalCents);

  const payment = await insertPendingPayment(transaction, job, {
    ...requestKey,
    ...amounts,
    ...cardSummary,
  });
  await updateJob(transaction, job);
  await dismissPaymentFailures(transaction, actor, jobId);
  await recordJobEvent(transaction, jobId, {
    type: "payment_started",
    actorId: actor.id,
    paymentId: payment.id,
  });
  return payment;
}
