import type {
  PaymentFailureReason,
  PaymentRow,
} from "../../db/schema/payments.ts";

/** The problem code, and the text that the operator sees in the response or the notification. */
export const PAYMENT_FAILURES: Record<
  PaymentFailureReason,
  { code: string; title: string }
> = {
  declined: {
    code: "card_declined",
    title: "Your card was declined. Try another card.",
  },
  voided: {
    code: "payment_failed",
    title:
      "The payment did not go through, and your card was not charged. Try again.",
  },
  unconfirmed: {
    code: "payment_unconfirmed",
    title:
      "The payment was not confirmed with your bank, and your card was not charged.",
  },
};

export const REFUND_FAILURE_TEXT =
  "The refund did not go through, and no money was returned. Try again.";

/** A voided charge never reached the processor, so it is tried again instead. */
export function isDeclinedAutomaticCharge({
  isAutomatic,
  failureReason,
}: PaymentRow): boolean {
  return isAutomatic && failureReason !== null && failureReason !== "voided";
}
