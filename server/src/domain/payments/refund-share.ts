import type { PaymentRow, RefundRow } from "../../db/schema/payments.ts";
import { multiplyByRatio } from "../pricing/calculate-price.ts";

type RefundablePayment = Pick<PaymentRow, "totalCents" | "mechanicNetCents">;

export type RefundAmounts = Pick<
  RefundRow,
  "amountCents" | "mechanicShareCents"
>;

/** What is left of the total and of the net after `earlierRefunds`. */
export function calculateRefundableAmounts(
  payment: RefundablePayment,
  earlierRefunds: RefundAmounts[],
): RefundAmounts {
  return earlierRefunds.reduce(
    (refundable, refund) => ({
      amountCents: refundable.amountCents - refund.amountCents,
      mechanicShareCents:
        refundable.mechanicShareCents - refund.mechanicShareCents,
    }),
    {
      amountCents: payment.totalCents,
      mechanicShareCents: payment.mechanicNetCents,
    },
  );
}

/**
 * `amountCents` × net ÷ total, rounded half up. The last refund takes what is left of the net, and no
 * earlier one takes more than that, so the shares of a fully refunded payment add up to its net.
 */
export function calculateMechanicShareCents(
  payment: RefundablePayment,
  refundable: RefundAmounts,
  amountCents: number,
): number {
  if (amountCents === refundable.amountCents) {
    return refundable.mechanicShareCents;
  }

  return Math.min(
    multiplyByRatio(amountCents, payment.mechanicNetCents, payment.totalCents),
    refundable.mechanicShareCents,
  );
}
