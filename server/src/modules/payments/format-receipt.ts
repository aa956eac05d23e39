import type { PaymentRow } from "../../db/schema/payments.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import type { PriceRow } from "../../domain/pricing/price-rows.ts";
import { formatCents } from "../../utils/format.ts";

interface Receipt {
  jobLabel: string;
  rows: PriceRow[];
  payment: PaymentRow;
  airport: { timeZone: string };
}

function formatRow({ label, detail, amountCents }: PriceRow): string {
  const description = detail === null ? label : `${label} (${detail})`;
  return `${description}: ${formatCents(amountCents)}`;
}

export function formatReceipt({
  jobLabel,
  rows,
  payment,
  airport,
}: Receipt): string {
  const paymentTime = formatAirportTime(payment.createdAt, airport, "dateTime");

  return [
    `Thank you for your payment for ${jobLabel}.`,
    "",
    ...rows.map(formatRow),
    `Total: ${formatCents(payment.totalCents)}`,
    "",
    `Paid ${paymentTime} with ${payment.cardBrand} ending ${payment.cardLast4}`,
    `Receipt number: ${payment.id}`,
    "",
    "This receipt is not the aircraft maintenance record.",
  ].join("\n");
}
