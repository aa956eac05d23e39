import { formatCents } from "../../../utils/format.ts";
import type { Refund } from "../../../views/payments/schemas.ts";
import { formatAirportTime } from "../../../domain/airports/airport-time.ts";
import { REPAIR_OUTCOME_LABELS } from "../../../domain/jobs/repair-outcomes.ts";
import { MAX_STARS } from "../../../domain/reviews/stars.ts";
import type { JobSummary } from "../../../views/job-summaries/schemas.ts";
import { describePaymentMethod } from "../../../domain/payments/payment-method.ts";
import { splitLines } from "./draw-text.ts";

const MAX_ADDRESS_LINE_COUNT = 6;

export interface LabelledValue {
  label: string;
  value: string;
}

/** Omits the labels whose value is null. */
function createRows(
  valuesByLabel: Record<string, string | null>,
): LabelledValue[] {
  return Object.entries(valuesByLabel).flatMap(([label, value]) =>
    value === null ? [] : [{ label, value }],
  );
}

export function formatFileName(summary: JobSummary): string {
  const date = formatAirportTime(summary.doneAt, summary.airport, "isoDate");
  return `Rampside-${summary.tailNumber}-${date}.pdf`;
}

/** A paid job's PDF is its invoice. */
export function formatDocumentTitle({ payment }: JobSummary): string {
  return payment?.invoiceNumber
    ? `Invoice ${payment.invoiceNumber}`
    : "Job Summary";
}

/** An address with too many lines for its column is wrapped as one. */
function formatRecipient({ operatorName, billingAddress }: JobSummary): string {
  const lines = splitLines(billingAddress ?? "").filter(
    (line) => line.trim() !== "",
  );
  const address = lines.join(
    lines.length > MAX_ADDRESS_LINE_COUNT ? ", " : "\n",
  );

  return `${operatorName}\n${address}`.trimEnd();
}

function listOperatorRows(summary: JobSummary): LabelledValue[] {
  const { operatorName, purchaseOrder, paidAt } = summary;
  if (paidAt === null) {
    return createRows({ Operator: operatorName, "PO number": purchaseOrder });
  }

  return createRows({
    "Bill to": formatRecipient(summary),
    "Invoice date": formatAirportTime(paidAt, summary.airport, "date"),
    "PO number": purchaseOrder,
  });
}

export function formatStars(stars: number): string {
  return "★".repeat(stars).padEnd(MAX_STARS, "☆");
}

export function listDetailRows(summary: JobSummary): LabelledValue[] {
  const workRows = createRows({
    Aircraft: summary.aircraftType,
    Airport: summary.airport.name,
    Mechanic: summary.mechanicName,
    Certificate: summary.certNumber && `A&P ${summary.certNumber}`,
    Posted: formatAirportTime(summary.createdAt, summary.airport, "dateTime"),
    Completed: formatAirportTime(summary.doneAt, summary.airport, "dateTime"),
    Outcome:
      summary.repairOutcome && REPAIR_OUTCOME_LABELS[summary.repairOutcome],
  });

  return [...listOperatorRows(summary), ...workRows];
}

function describeRefund(refund: Refund, summary: JobSummary): string {
  const date = formatAirportTime(refund.createdAt, summary.airport, "date");
  const amount = formatCents(refund.amountCents);

  if (refund.status === "pending") {
    return `Refund of ${amount} started ${date}`;
  }

  return refund.amountCents === summary.price.totalCents
    ? `Refunded in full ${date}`
    : `Refunded ${amount} on ${date}`;
}

export function listPaymentNotes(summary: JobSummary): string[] {
  const { status, payment, paidAt, refunds, refundedCents } = summary;
  if (payment === null) {
    return [status === "cancelled" ? "Closed without payment" : "Not paid yet"];
  }

  if (paidAt === null) {
    return ["Confirming payment"];
  }

  const notes = [
    `Paid ${formatAirportTime(paidAt, summary.airport, "date")} ${describePaymentMethod(payment)}`,
    ...refunds.map((refund) => describeRefund(refund, summary)),
  ];
  return refundedCents === 0
    ? notes
    : [
        ...notes,
        `Paid after refunds: ${formatCents(payment.totalCents - refundedCents)}`,
      ];
}
