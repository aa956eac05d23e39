import { sql, type Column, type SQL } from "drizzle-orm";
import { z } from "zod";
import { earningEntries } from "../../db/schema/earnings.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import type { Price } from "./price-view.ts";

export const paidEarningsSchema = z
  .object({
    earnedCents: z.int().describe("The net, less deductedCents"),
    deductedCents: z.int().describe("Refund shares that the mechanic bears"),
    platformBorneCents: z
      .int()
      .describe("Refund shares that came after the payout had left"),
  })
  .meta({ id: "PaidEarnings" });

/** The sum of `column` over the succeeded refunds of the enclosing query's row of `jobs`. */
function sumJobRefunds(column: Column): SQL<number> {
  return sql<number>`case when ${jobs.paidAt} is null then 0 else (
    select coalesce(sum(${column}), 0)::integer
    from ${refunds} join ${payments} on ${payments.id} = ${refunds.paymentId}
    where ${payments.jobId} = ${jobs.id} and ${payments.status} <> 'failed' and ${refunds.status} = 'refunded'
  ) end`;
}

/** For a query that joins `jobs`. An unpaid job costs no lookup. */
export const settlementSelection = {
  refundedCents: sumJobRefunds(refunds.amountCents),
  refundShareCents: sumJobRefunds(refunds.mechanicShareCents),
  earnedCents: sql<number | null>`case when ${jobs.paidAt} is not null then (
    select sum(${earningEntries.amountCents})::integer
    from ${earningEntries} where ${earningEntries.jobId} = ${jobs.id}
  ) end`,
};

/** Null for an unpaid job, and for a viewer whose `price` has no net. */
export function createPaidEarnings(
  price: Price | null,
  settlement: { refundShareCents: number; earnedCents: number | null },
): z.output<typeof paidEarningsSchema> | null {
  const { refundShareCents, earnedCents } = settlement;
  if (price?.mechanicNetCents === undefined || earnedCents === null) {
    return null;
  }

  const deductedCents = price.mechanicNetCents - earnedCents;
  return {
    earnedCents,
    deductedCents,
    platformBorneCents: refundShareCents - deductedCents,
  };
}
