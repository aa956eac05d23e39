import { and, eq, inArray } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { createRequestKey } from "../../db/idempotency.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import type { Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { summarizeCard, type CardSummary } from "../../domain/payments/card.ts";
import { ApiError, createFieldError } from "../../errors.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";
import { findSavedCard } from "../../services/payments/saved-cards.ts";
import { assertNoTeammateEvent } from "../../services/teams/assert-no-teammate-event.ts";
import {
  calculateAmountsDue,
  findPendingPayment,
  insertPendingCharge,
} from "./insert-payment.ts";
import { assertExpectedTotal, findRepeatedPayment } from "./payment-request.ts";
import type { PayJobRequest } from "./schemas.ts";

async function assertAccountHasNoPendingPayment(
  db: Database,
  job: JobRow,
): Promise<void> {
  const pendingPayment = await findPendingPayment(db, job.operatorId);

  if (pendingPayment) {
    throw new ApiError({
      status: 409,
      code: "payment_pending",
      title: "Your payment for another job is still being confirmed",
      message: `account ${job.operatorId} has pending payment ${pendingPayment.id}`,
      jobId: pendingPayment.jobId,
    });
  }
}

async function getSavedCard(
  db: Database,
  accountId: string,
): Promise<CardSummary & { cardToken: string }> {
  const savedCard = await findSavedCard(db, accountId);
  if (!savedCard) {
    throw createFieldError("card", "Enter your card details");
  }

  return savedCard;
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
      inArray(notifications.type, ["payment_failed", "charge_declined"]),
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
  const account = await lockOperatorAccount(db, getAccountId(actor));
  const job = await lockJobAsParty(db, jobId, actor);

  // A hash of the full card number could be reversed by brute force.
  const enteredCard = card && summarizeCard(card);
  const requestKey = createRequestKey(clientId, {
    expectedTotalCents,
    ...enteredCard,
  });
  const repeatedPayment = await findRepeatedPayment(db, jobId, requestKey);
  if (repeatedPayment) {
    return repeatedPayment;
  }

  if (job.paymentStatus !== null) {
    await assertNoTeammateEvent(db, actor, jobId, [
      { type: "payment_started" },
    ]);
  }
  assertActionAllowed("charge_card", job, actor, now);
  await assertAccountHasNoPendingPayment(db, job);
  const amounts = calculateAmountsDue(job, account);
  assertExpectedTotal(
    amounts.totalCents,
    expectedTotalCents,
    "Your card was not charged.",
  );

  await dismissPaymentFailures(transaction, actor, jobId);
  return insertPendingCharge(transaction, job, actor.id, {
    ...requestKey,
    ...amounts,
    ...(enteredCard ?? (await getSavedCard(db, account.id))),
  });
}
