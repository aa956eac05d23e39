import type { JobSummary } from "../../../api/generated";
import { formatDate } from "../../../utils/time";

/** "Paid Jan 9 with Visa ending 1881" */
export function describeSettlement({
  status,
  payment,
  paidAt,
  refund,
  airport,
}: JobSummary): string {
  if (payment === null) {
    return status === "cancelled" ? "Closed without payment" : "Not paid yet";
  }

  if (paidAt === null) {
    return "Confirming payment";
  }

  const paymentText = `Paid ${formatDate(paidAt, airport.timeZone)} with ${payment.cardBrand} ending ${payment.cardLast4}`;
  if (refund === null) {
    return paymentText;
  }

  const refundLabel =
    refund.status === "refunded" ? "Refunded in full" : "Refund started";
  return `${paymentText}. ${refundLabel} ${formatDate(refund.createdAt, airport.timeZone)}.`;
}
