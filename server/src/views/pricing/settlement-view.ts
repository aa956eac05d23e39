import { sql, type Column, type Placeholder, type SQL } from "drizzle-orm";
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
function sumJobRefunds(column: Column): SQL {
  return sql`(
    select coalesce(sum(${column}), 0)::integer
    from ${refunds} join ${payments} on ${payments.id} = ${refunds.paymentId}
    where ${payments.jobId} = ${jobs.id} and ${payments.status} <> 'failed' and ${refunds.status} = 'refunded'
  )`;
}

/** For a query that joins `jobs`. An unpaid job costs no lookup. */
export const jobRefundedCents = sql<number>`case when ${jobs.paidAt} is null then 0 else ${sumJobRefunds(refunds.amountCents)} end`;

interface Settlement {
  refundShareCents: number;
  earnedCents: number;
}

/** For a query that joins `jobs`. Null for an unpaid job, and when `canViewNet` is false. */
export function selectSettlement(
  canViewNet: Placeholder,
): SQL<Settlement | null> {
  return sql`case when ${canViewNet} and ${jobs.paidAt} is not null then (
    select json_build_object(
      'refundShareCents', ${sumJobRefunds(refunds.mechanicShareCents)},
      'earnedCents', sum(${earningEntries.amountCents})
    )
    from ${earningEntries} where ${earningEntries.jobId} = ${jobs.id} having count(*) > 0
  ) end`;
}

/** Null for an unpaid job, and for a viewer whose `price` has no net. */
export function createPaidEarnings(
  price: Price | null,
  settlement: Settlement | null,
): z.output<typeof paidEarningsSchema> | null {
  if (price?.mechanicNetCents === undefined || settlement === null) {
    return null;
  }

  const { refundShareCents, earnedCents } = settlement;
  const deductedCents = price.mechanicNetCents - earnedCents;
  return {
    earnedCents,
    deductedCents,
    platformBorneCents: refundShareCents - deductedCents,
  };
}
