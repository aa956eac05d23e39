import { desc, eq, gt, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments } from "../../db/schema/payments.ts";
import { entryTotalCents } from "../../services/payouts/earning-totals.ts";
import type { JobEarning } from "./schemas.ts";

/** Sums the entries that match `condition` by job, latest payment first. Omits a job with nothing left. */
export async function listJobEarnings(
  db: Database,
  condition: SQL | undefined,
): Promise<(JobEarning & { payoutId: string | null })[]> {
  const rows = await db
    .select({
      jobId: jobs.id,
      tailNumber: jobs.tailNumber,
      airportCode: jobs.airportCode,
      paidAt: sql`${payments.capturedAt}`.mapWith(payments.capturedAt),
      payoutId: earningEntries.payoutId,
      platformFeeCents: payments.platformFeeCents,
      creditedCents: payments.mechanicNetCents,
      mechanicNetCents: entryTotalCents,
    })
    .from(earningEntries)
    .innerJoin(payments, eq(payments.id, earningEntries.paymentId))
    .innerJoin(jobs, eq(jobs.id, earningEntries.jobId))
    .where(condition)
    .groupBy(payments.id, jobs.id, earningEntries.payoutId)
    .having(gt(entryTotalCents, 0))
    .orderBy(desc(payments.capturedAt));

  return rows.map(({ creditedCents, ...row }) => ({
    ...row,
    grossCents: creditedCents + row.platformFeeCents,
    deductedCents: creditedCents - row.mechanicNetCents,
  }));
}
