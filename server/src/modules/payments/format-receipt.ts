import type { PaymentRow } from "../../db/schema/payments.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { quoteUserText } from "../../domain/notifications/notification-email.ts";
import { describePaymentMethod } from "../../domain/payments/payment-method.ts";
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

/** The parts lines are free text, so they are quoted together, where the first one stands. */
function formatRows(rows: PriceRow[]): string[] {
  const lineRows = rows.filter((row) => row.type === "parts_line");

  return rows.flatMap((row) => {
    if (row.type !== "parts_line") {
      return formatRow(row);
    }

    return row === lineRows[0]
      ? quoteUserText(
          "Parts and freight, in the mechanic's own words:",
          lineRows.map(formatRow).join("\n"),
        )
      : [];
  });
}

export function formatReceipt({
  jobLabel,
  rows,
  payment,
  airport,
}: Receipt): string {
  if (payment.capturedAt === null) {
    throw new Error(`payment ${payment.id} has no capturedAt for its receipt`);
  }

  const paymentTime = formatAirportTime(
    payment.capturedAt,
    airport,
    "dateTime",
  );

  return [
    `Thank you for your payment for ${jobLabel}.`,
    "",
    ...formatRows(rows),
    `Total: ${formatCents(payment.totalCents)}`,
    "",
    `Paid ${paymentTime} ${describePaymentMethod(payment)}`,
    `Invoice number: ${payment.invoiceNumber}`,
    `Receipt number: ${payment.id}`,
    "",
    "This receipt is not the aircraft maintenance record.",
  ].join("\n");
}
