import type { JobSummary, Refund } from "../../../api/generated";
import { formatCents } from "../../../utils/money";
import { formatDate } from "../../../utils/time";

function describeRefund(
  { status, amountCents, createdAt }: Refund,
  totalCents: number,
  timeZone: string,
): string {
  const date = formatDate(createdAt, timeZone);
  if (status === "pending") {
    return `Refund of ${formatCents(amountCents)} started ${date}`;
  }

  return amountCents === totalCents
    ? `Refunded in full ${date}`
    : `Refunded ${formatCents(amountCents)} on ${date}`;
}

/** "Paid Jan 9 with Visa ending 1881" */
export function describeSettlement({
  status,
  payment,
  paidAt,
  refunds,
  price,
  airport,
}: JobSummary): string {
  if (payment === null) {
    return status === "cancelled" ? "Closed without payment" : "Not paid yet";
  }

  if (paidAt === null) {
    return "Confirming payment";
  }

  const method =
    payment.method === "direct"
      ? "directly to the mechanic"
      : `with ${payment.cardBrand} ending ${payment.cardLast4}`;
  const paymentText = `Paid ${formatDate(paidAt, airport.timeZone)} ${method}`;
  const refundTexts = refunds.map((refund) =>
    describeRefund(refund, price.totalCents, airport.timeZone),
  );
  return refunds.length === 0
    ? paymentText
    : `${[paymentText, ...refundTexts].join(". ")}.`;
}
