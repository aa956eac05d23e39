import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { ApiError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { assertHasPaymentProcessor } from "../../services/payments/call-processor.ts";
import { PAYMENT_FAILURES } from "../../domain/payments/payment-failures.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import type { PayJobRequest } from "./schemas.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import { limitDeclinedCards } from "./limit-declined-cards.ts";
import { sendCharge } from "./send-charge.ts";
import { startPayment } from "./start-payment.ts";

interface ChargeAttempt {
  paymentId: string;
  /** False for a repeat of a request that was already declined. */
  isNewDecline: boolean;
}

async function attemptCharge(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  request: PayJobRequest,
): Promise<ChargeAttempt> {
  assertHasPaymentProcessor(context);
  const payment = await runInTransaction(context, (transaction) =>
    startPayment(transaction, operator, jobId, request),
  );
  if (payment.status !== "pending") {
    return { paymentId: payment.id, isNewDecline: false };
  }

  const settledPayment = await sendCharge(context, payment, request.card);
  return {
    paymentId: payment.id,
    isNewDecline: settledPayment?.failureReason === "declined",
  };
}

export async function payJob(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  request: PayJobRequest,
): Promise<PaymentRow> {
  const attempt = await limitDeclinedCards(context, operator.id, () =>
    attemptCharge(context, operator, jobId, request),
  );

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
