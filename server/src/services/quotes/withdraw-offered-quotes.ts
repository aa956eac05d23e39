import { and, eq, inArray } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { updateJob } from "../jobs/update-job.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { markQuoteWithdrawn } from "./mark-quote-withdrawn.ts";

/** The caller must hold the lock on the mechanic's profile, which blocks new quotes and hires. */
export async function withdrawOfferedQuotes(
  transaction: Transaction,
  mechanicId: string,
): Promise<void> {
  const { db } = transaction;
  const isOfferedByMechanic = and(
    eq(quotes.mechanicId, mechanicId),
    eq(quotes.status, "offered"),
  );

  const quotedJobIds = db
    .select({ jobId: quotes.jobId })
    .from(quotes)
    .where(isOfferedByMechanic);
  const quotedJobs = await db
    .select()
    .from(jobs)
    .where(inArray(jobs.id, quotedJobIds))
    .orderBy(jobs.id)
    .for("no key update");

  for (const job of quotedJobs) {
    await markQuoteWithdrawn(transaction, job, mechanicId, "unavailable");
    await updateJob(transaction, job);
  }
}
