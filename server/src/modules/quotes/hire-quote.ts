import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import { assertTransitionAllowed } from "../jobs/lifecycle.ts";
import { createMatchChanges } from "../jobs/match-changes.ts";
import { checkEligibility, lockJob } from "../jobs/queries.ts";
import type { JobRow } from "../jobs/tables.ts";
import { getJob } from "../jobs/view/get-job.ts";
import type { Job } from "../jobs/view/job-schema.ts";
import { updateJob } from "../jobs/writes/update-job.ts";
import { lockMechanicProfile } from "../mechanics/queries.ts";
import type { MechanicProfileRow } from "../mechanics/tables.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { markOfferedQuotesLost } from "./mark-offered-quotes-lost.ts";
import { getQuoteAsParty } from "./queries.ts";
import { assertQuoteOffered } from "./quote-status.ts";
import { sumPartsCents } from "./quote-terms.ts";
import { quotes, type QuoteRow } from "./tables.ts";

async function matchJobWithQuote(
  transaction: Transaction,
  job: JobRow,
  quote: QuoteRow,
  profile: MechanicProfileRow,
): Promise<void> {
  await transaction.db
    .update(quotes)
    .set({ status: "hired" })
    .where(eq(quotes.id, quote.id));
  await updateJob(transaction, job, {
    ...createMatchChanges(profile, transaction.now),
    acceptedQuoteId: quote.id,
    // An arrival time that passed before the hire cannot make the mechanic late.
    etaAt: quote.etaAt > transaction.now ? quote.etaAt : null,
    hoursTenths: quote.hoursTenths,
    rateCents: quote.rateCents,
    calloutCents: quote.calloutCents,
    partsCents: sumPartsCents(quote.partsLines),
  });

  await markOfferedQuotesLost(
    transaction,
    job,
    "The operator hired another mechanic.",
  );
  await notifyUsers(transaction, [quote.mechanicId], {
    type: "job_matched",
    jobId: job.id,
    title: `You are hired: ${formatJobLabel(job)}`,
    body: "The operator accepted your quote. Tap On the way when you leave.",
  });
}

export async function hireQuote(
  context: ServerContext,
  operator: Actor,
  quoteId: string,
): Promise<Job> {
  const { jobId, mechanicId } = await getQuoteAsParty(
    context.db,
    quoteId,
    operator,
  );

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const profile = await lockMechanicProfile(db, mechanicId);
    const job = await lockJob(db, jobId);

    // The status can change until the job is locked, so the quote is read again.
    const quote = await getQuoteAsParty(db, quoteId, operator);
    if (quote.status === "hired") {
      return;
    }

    assertQuoteOffered(quote);
    assertTransitionAllowed(job, "matched", operator.role, now);

    if (!profile || !(await checkEligibility(db, jobId, mechanicId))) {
      throw createConflictError(
        "mechanic_unavailable",
        "This mechanic can no longer take the job",
        `mechanic ${mechanicId} is not eligible for job ${jobId}`,
      );
    }

    await matchJobWithQuote(transaction, job, quote, profile);
  });

  return getJob(context, operator, jobId);
}
