import { and, eq } from "drizzle-orm";
import type { JobRow } from "../../db/schema/jobs.ts";
import { quotes } from "../../db/schema/quotes.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { notifyOperator } from "../jobs/notify-participants.ts";
import { getUser } from "../users/get-user.ts";

const EXPLANATIONS = {
  withdrew: "withdrew their quote",
  blocked: "was blocked by your account, so their quote was withdrawn",
  unavailable: "can no longer take jobs, so their quote was withdrawn",
};

export type WithdrawalCause = keyof typeof EXPLANATIONS;

/** Withdraws the mechanic's offered quote on a locked job, if there is one, and tells the operator why. */
export async function markQuoteWithdrawn(
  transaction: Transaction,
  job: JobRow,
  mechanicId: string,
  cause: WithdrawalCause,
): Promise<void> {
  const { db } = transaction;
  const { rowCount } = await db
    .update(quotes)
    .set({ status: "withdrawn" })
    .where(
      and(
        eq(quotes.jobId, job.id),
        eq(quotes.mechanicId, mechanicId),
        eq(quotes.status, "offered"),
      ),
    );
  if (rowCount === 0) {
    return;
  }

  // Without a name, the notice outlives the deletion of the mechanic's account.
  const sourceUser =
    cause === "withdrew" ? await getUser(db, mechanicId) : undefined;
  await notifyOperator(transaction, {
    type: "quote_withdrawn",
    jobId: job.id,
    sourceUserId: sourceUser?.id,
    title: `Quote withdrawn: ${formatJobLabel(job)}`,
    body: `${sourceUser?.displayName ?? "A mechanic"} ${EXPLANATIONS[cause]}. The job is still open to others.`,
  });
}
