import type { ServerContext } from "../../context.ts";
import type { PaymentRow } from "../../db/schema/payments.ts";
import { runInTransaction } from "../../db/transaction.ts";
import {
  awaitProcessorResult,
  getPaymentProcessor,
} from "../../services/payments/call-processor.ts";
import type {
  Card,
  ChargeResult,
  PaymentProcessor,
} from "../../vendors/payment-processor.ts";
import { settlePayment } from "./settle-payment.ts";

/** A repeated request sends the same key, which recovers a lost reply without a second charge. */
function requestCharge(
  processor: PaymentProcessor,
  { id, totalCents, cardToken, isAutomatic }: PaymentRow,
  card: Card | undefined,
): Promise<ChargeResult> {
  const operation = { idempotencyKey: id, amountCents: totalCents };
  if (card) {
    return processor.chargeCard({ ...operation, card });
  }
  if (cardToken === null) {
    throw new Error(`payment ${id} has neither a card nor a cardToken`);
  }

  return processor.chargeToken({ ...operation, cardToken, isAutomatic });
}

/**
 * Charges `card`, or the payment's card on file, with no transaction open. Returns the payment if
 * this call settled it. It stays pending if the outcome is unknown.
 */
export async function sendCharge(
  context: ServerContext,
  payment: PaymentRow,
  card?: Card,
): Promise<PaymentRow | undefined> {
  const result = await awaitProcessorResult(
    context,
    `charge ${payment.id}`,
    requestCharge(getPaymentProcessor(context), payment, card),
  );

  return result
    ? runInTransaction(context, (transaction) =>
        settlePayment(transaction, payment, result),
      )
    : undefined;
}
