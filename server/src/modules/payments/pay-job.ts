import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { PAYMENT_FAILURES } from "../../domain/payments/payment-failures.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import type { PayJobRequest } from "./schemas.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import { settlePayment } from "./settle-payment.ts";
import { startPayment } from "./start-payment.ts";

interface ChargeAttempt {
  paymentId: string;
  /** False for a repeat of a request that was already declined. */
  isNewDecline: boolean;
}

/** No transaction is open during the charge. The payment stays pending if the outcome is unknown. */
async function attemptCharge(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  request: PayJobRequest,
): Promise<ChargeAttempt> {
  const processor = getPaymentProcessor(context);
  const payment = await runInTransaction(context, (transaction) =>
    startPayment(transaction, operator, jobId, request),
  );
  if (payment.status !== "pending") {
    return { paymentId: payment.id, isNewDecline: false };
  }

  // A repeated request sends the same key, which recovers a lost reply without a second charge.
  const result = await awaitProcessorResult(
    context,
    `charge ${payment.id}`,
    processor.chargeCard({
      idempotencyKey: payment.id,
      amountCents: payment.totalCents,
      card: request.card,
    }),
  );
  if (!result) {
    return { paymentId: payment.id, isNewDecline: false };
  }

  const wasPending = await runInTransaction(context, (transaction) =>
    settlePayment(transaction, payment, result),
  );
  return {
    paymentId: payment.id,
    isNewDecline: wasPending && result.outcome === "declined",
  };
}

export async function payJob(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  request: PayJobRequest,
): Promise<PaymentRow> {
  // Each attempt reserves one use of the quota, and only a declined card keeps it.
  let attempt: ChargeAttempt | undefined;
  try {
    await context.rateLimiter.consumeQuota("declinedCardsPerUser", operator.id);
    attempt = await attemptCharge(context, operator, jobId, request);
  } finally {
    if (!attempt?.isNewDecline) {
      await context.rateLimiter.restoreQuota(
        "declinedCardsPerUser",
        operator.id,
      );
    }
  }

  const payment = await getPayment(context.db, attempt.paymentId);
  if (payment.failureReason !== null) {
    throw new ApiError({
      status: 402,
      ...PAYMENT_FAILURES[payment.failureReason],
      message: `payment ${payment.id} was ${payment.failureReason}`,
    });
  }

  return payment;
}
