import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { RefundRow } from "../../db/schema/payments.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { REFUND_FAILURE_TEXT } from "../../domain/payments/payment-failures.ts";
import { createConflictError } from "../../errors.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import { getPayment } from "../../services/payments/payment-rows.ts";
import type { PaymentProcessor } from "../../vendors/payment-processor.ts";
import { getRefundView } from "../../views/payments/refund-views.ts";
import type { Refund } from "../../views/payments/schemas.ts";
import type { RefundRequest } from "./schemas.ts";
import { settleRefund } from "./settle-refund.ts";
import { startRefund } from "./start-refund.ts";

/** No transaction is open during the call. The refund stays pending if the outcome is unknown. */
async function sendRefund(
  context: ServerContext,
  processor: PaymentProcessor,
  refund: RefundRow,
): Promise<void> {
  const { processorOrderId } = await getPayment(context.db, refund.paymentId);
  if (processorOrderId === null) {
    throw new Error(`payment ${refund.paymentId} has no processorOrderId`);
  }

  const result = await awaitProcessorResult(
    context,
    `refund ${refund.id}`,
    processor.refundCharge({
      idempotencyKey: refund.id,
      amountCents: refund.amountCents,
      orderId: processorOrderId,
    }),
  );
  if (result) {
    await runInTransaction(context, (transaction) =>
      settleRefund(transaction, refund, result),
    );
  }
}

export async function refundPayment(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  request: RefundRequest,
): Promise<Refund> {
  const processor = getPaymentProcessor(context);
  const refund = await runInTransaction(context, (transaction) =>
    startRefund(transaction, dispatcher, jobId, request),
  );
  if (refund.status === "pending") {
    await sendRefund(context, processor, refund);
  }

  const refundView = await getRefundView(context.db, dispatcher, refund.id);
  if (refundView.status === "failed") {
    throw createConflictError(
      "refund_failed",
      REFUND_FAILURE_TEXT,
      `refund ${refund.id} of job ${jobId} failed`,
    );
  }

  return refundView;
}
