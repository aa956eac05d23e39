import { and, eq, inArray } from "drizzle-orm";
import type { Transaction } from "../../db/transaction.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { updateJob } from "../jobs/update-job.ts";
import { quotes } from "../../db/schema/quotes.ts";
import {
  markQuoteWithdrawn,
  type WithdrawalCause,
} from "./mark-quote-withdrawn.ts";

interface WithdrawalOptions {
  /** Limits the withdrawal to this account's jobs. */
  accountId?: string;
  cause?: WithdrawalCause;
}

/** The caller must hold the lock on the mechanic's profile, which blocks new quotes and hires. */
export async function withdrawOfferedQuotes(
  transaction: Transaction,
  mechanicId: string,
  { accountId, cause = "unavailable" }: WithdrawalOptions = {},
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
    .where(
      and(
        inArray(jobs.id, quotedJobIds),
        accountId === undefined ? undefined : eq(jobs.operatorId, accountId),
      ),
    )
    .orderBy(jobs.id)
    .for("no key update");

  for (const job of quotedJobs) {
    await markQuoteWithdrawn(transaction, job, mechanicId, cause);
    await updateJob(transaction, job);
  }
}
