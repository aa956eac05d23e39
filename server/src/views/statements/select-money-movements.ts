import { and, between, eq, sql, type Column, type SQL } from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { getAccountId, type Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { airports } from "../../db/schema/airports.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import { DAY_MS } from "../../utils/time.ts";

/** ISO dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

/** Undefined for a dispatcher, who sees every payment. */
function isPaymentOfViewer(viewer: Actor): SQL | undefined {
  if (viewer.role === "dispatcher") {
    return undefined;
  }

  return viewer.role === "mechanic"
    ? eq(payments.mechanicId, viewer.id)
    : eq(payments.operatorId, getAccountId(viewer));
}

/** Bounds that contain `range` in every time zone, so that an index can select the candidates. */
function getTimeBounds({ from, to }: DateRange): [Date, Date] {
  return [
    new Date(Date.parse(from) - DAY_MS),
    new Date(Date.parse(to) + 2 * DAY_MS),
  ];
}

/** `column` under its own name, or 0 where `condition` is false. */
function selectCentsIf(condition: SQL, column: Column): SQL.Aliased<number> {
  return sql<number>`case when ${condition} then ${column} else 0 end`.as(
    column.name,
  );
}

function selectPaymentsAndRefunds(
  db: Database,
  viewer: Actor,
  range: DateRange,
) {
  const timeBounds = getTimeBounds(range);

  return unionAll(
    db
      .select({
        paymentId: sql`${payments.id}`.as("moved_payment_id"),
        refundId: sql`null::uuid`.as("moved_refund_id"),
        refundedCents: sql<number>`0`.as("refunded_cents"),
        occurredAt: sql<string>`${payments.capturedAt}`.as("occurred_at"),
      })
      .from(payments)
      .where(
        and(
          isPaymentOfViewer(viewer),
          between(payments.capturedAt, ...timeBounds),
        ),
      ),
    db
      .select({
        paymentId: sql`${refunds.paymentId}`.as("moved_payment_id"),
        refundId: sql`${refunds.id}`.as("moved_refund_id"),
        refundedCents: sql<number>`${refunds.amountCents}`.as("refunded_cents"),
        occurredAt: sql<string>`${refunds.createdAt}`.as("occurred_at"),
      })
      .from(refunds)
      .innerJoin(payments, eq(payments.id, refunds.paymentId))
      .where(
        and(
          isPaymentOfViewer(viewer),
          eq(refunds.status, "refunded"),
          between(refunds.createdAt, ...timeBounds),
        ),
      ),
  ).as("payments_and_refunds");
}

/**
 * A subquery with one row for each of the viewer's captured payments and succeeded refunds in `range`.
 * A row's date is the one at the job's airport, as on its invoice.
 */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers the type from the selection.
export function selectMoneyMovements(
  db: Database,
  viewer: Actor,
  range: DateRange,
) {
  const source = selectPaymentsAndRefunds(db, viewer, range);
  const isPayment = sql`${source.refundId} is null`;
  const localDate = sql`(${source.occurredAt} at time zone ${airports.timeZone})::date`;

  return db
    .select({
      id: sql<string>`coalesce(${source.refundId}, ${payments.id})`.as(
        "movement_id",
      ),
      type: sql<
        "payment" | "refund"
      >`case when ${isPayment} then 'payment' else 'refund' end`.as(
        "movement_type",
      ),
      occurredAt: source.occurredAt,
      date: sql<string>`${localDate}`.as("local_date"),
      invoiceNumber: sql<number>`${payments.invoiceNumber}`.as(
        "invoice_number",
      ),
      jobId: payments.jobId,
      operatorId: payments.operatorId,
      mechanicId: payments.mechanicId,
      mechanicLegalName: jobs.mechanicLegalName,
      purchaseOrder: jobs.purchaseOrder,
      tailNumber: jobs.tailNumber,
      aircraftKey: jobs.aircraftKey,
      airportCode: jobs.airportCode,

      labourCents: selectCentsIf(isPayment, payments.labourCents),
      calloutCents: selectCentsIf(isPayment, payments.calloutCents),
      partsCents: selectCentsIf(isPayment, payments.partsCents),
      discountCents: selectCentsIf(isPayment, payments.discountCents),
      platformFeeCents: selectCentsIf(isPayment, payments.platformFeeCents),
      refundedCents: source.refundedCents,
      // A refund whose share the platform bears has no earning entry.
      mechanicNetCents:
        sql<number>`coalesce(${earningEntries.amountCents}, 0)`.as(
          "mechanic_net_cents",
        ),
      deductedCents:
        sql<number>`greatest(-${earningEntries.amountCents}, 0)`.as(
          "deducted_cents",
        ),
    })
    .from(source)
    .innerJoin(payments, eq(payments.id, source.paymentId))
    .innerJoin(jobs, eq(jobs.id, payments.jobId))
    .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
    .leftJoin(
      earningEntries,
      and(
        eq(earningEntries.jobId, jobs.id),
        sql`${earningEntries.refundId} is not distinct from ${source.refundId}`,
      ),
    )
    .where(between(localDate, range.from, range.to))
    .as("movements");
}

export type MoneyMovements = ReturnType<typeof selectMoneyMovements>;
