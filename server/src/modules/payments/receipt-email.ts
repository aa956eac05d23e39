import type { PaymentRow } from "../../db/schema/payments.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { createAppPath } from "../../domain/links/app-links.ts";
import { describePaymentMethod } from "../../domain/payments/payment-method.ts";
import type { PriceRow } from "../../domain/pricing/price-rows.ts";
import type {
  EmailContent,
  Table,
  TableRow,
} from "../../mail/email-content.ts";
import { formatCents } from "../../utils/format.ts";

interface Receipt {
  jobLabel: string;
  rows: PriceRow[];
  payment: PaymentRow;
  airport: { timeZone: string };
}

function createTableRow({ label, detail, amountCents }: PriceRow): TableRow {
  return {
    label: detail === null ? label : `${label} (${detail})`,
    value: formatCents(amountCents),
  };
}

/** The parts lines are free text, so they are quoted together, where the first one stands. */
function createTableRows(rows: PriceRow[]): Table["rows"] {
  const lineRows = rows.filter((row) => row.type === "parts_line");
  const quotation = {
    introduction: "Parts and freight, in the mechanic's own words:",
    rows: lineRows.map(createTableRow),
  };

  return rows
    .filter((row) => row.type !== "parts_line" || row === lineRows[0])
    .map((row) => (row === lineRows[0] ? { quotation } : createTableRow(row)));
}

export function createReceiptEmail({
  jobLabel,
  rows,
  payment,
  airport,
}: Receipt): EmailContent {
  if (payment.capturedAt === null) {
    throw new Error(`payment ${payment.id} has no capturedAt for its receipt`);
  }

  const paymentTime = formatAirportTime(
    payment.capturedAt,
    airport,
    "dateTime",
  );

  return {
    subject: `Your Rampside receipt: ${jobLabel}`,
    heading: "Thank you for your payment",
    subheading: jobLabel,
    blocks: [
      {
        table: {
          rows: createTableRows(rows),
          total: { label: "Total", value: formatCents(payment.totalCents) },
        },
      },
      {
        details: [
          `Paid ${paymentTime} ${describePaymentMethod(payment)}`,
          `Invoice number: ${payment.invoiceNumber}`,
          `Receipt number: ${payment.id}`,
        ],
      },
    ],
    action: { phrase: "see the job", appPath: createAppPath("job", payment) },
    footer: "This receipt is not the aircraft maintenance record.",
  };
}
