import type { PaymentRow } from "../../db/schema/payments.ts";

type PaymentSource = Pick<PaymentRow, "method" | "cardBrand" | "cardLast4">;

/** "Visa ending 4242" */
export function formatCardName({
  cardBrand,
  cardLast4,
}: Omit<PaymentSource, "method">): string {
  return `${cardBrand} ending ${cardLast4}`;
}

/** Completes "Paid Jan 15 ...": "with Visa ending 4242" or "directly to the mechanic". */
export function describePaymentMethod(payment: PaymentSource): string {
  return payment.method === "direct"
    ? "directly to the mechanic"
    : `with ${formatCardName(payment)}`;
}
