import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";
import {
  awaitProcessorResult,
  createNoAnswerError,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { findJobPayment } from "../../services/payments/payment-rows.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { reconcilePayment } from "./reconcile-payments.ts";
import { settlePayment } from "./settle-payment.ts";

/** Undefined once the charge no longer awaits confirmation, which makes a repeated request harmless. */
async function findChargeToConfirm(
  { db, clock }: ServerContext,
  operator: Actor,
  jobId: string,
): Promise<PaymentRow | undefined> {
  const job = await getJobAsParty(db, jobId, operator);
  if (job.confirmationUrl === null) {
    return undefined;
  }

  assertActionAllowed("confirm_charge", job, operator, clock.now());
  const payment = await findJobPayment(db, jobId);
  return payment?.confirmationUrl ? payment : undefined;
}

export async function checkChargeConfirmation(
  context: ServerContext,
  operator: Actor,
  jobId: string,
): Promise<Job> {
  const payment = await findChargeToConfirm(context, operator, jobId);
  if (payment) {
    await reconcilePayment(context, payment);
  }

  return getJob(context, operator, jobId);
}

export async function cancelChargeConfirmation(
  context: ServerContext,
  operator: Actor,
  jobId: string,
): Promise<Job> {
  const payment = await findChargeToConfirm(context, operator, jobId);
  if (payment) {
    const result = await awaitProcessorResult(
      context,
      `cancellation of ${payment.id}`,
      getPaymentProcessor(context).cancelCharge(payment.id),
    );
    if (!result) {
      throw createNoAnswerError();
    }

    await runInTransaction(context, (transaction) =>
      settlePayment(transaction, payment, result),
    );
  }

  return getJob(context, operator, jobId);
}
