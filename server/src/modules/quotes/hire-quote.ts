import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { assertTransitionAllowed } from "../../domain/jobs/lifecycle.ts";
import { lockJob } from "../../services/jobs/queries.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { assignMechanic } from "../../services/jobs/assign-mechanic.ts";
import { lockMechanicProfile } from "../../services/mechanics/queries.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { markOfferedQuotesLost } from "../../services/quotes/mark-offered-quotes-lost.ts";
import { getQuoteAsParty } from "./queries.ts";
import { assertQuoteOffered } from "../../domain/quotes/quote-status.ts";
import { sumPartsCents } from "../../domain/quotes/quote-terms.ts";
import { quotes, type QuoteRow } from "../../db/schema/quotes.ts";

async function matchJobWithQuote(
  transaction: Transaction,
  job: JobRow,
  quote: QuoteRow,
): Promise<void> {
  const assignedJob = await assignMechanic(
    transaction,
    { jobId: job.id, mechanicId: quote.mechanicId, mode: "open" },
    {
      acceptedQuoteId: quote.id,
      // An arrival time that passed before the hire cannot make the mechanic late.
      etaAt: quote.etaAt > transaction.now ? quote.etaAt : null,
      hoursTenths: quote.hoursTenths,
      rateCents: quote.rateCents,
      calloutCents: quote.calloutCents,
      partsCents: sumPartsCents(quote.partsLines),
    },
  );
  if (!assignedJob) {
    throw createConflictError(
      "mechanic_unavailable",
      "This mechanic can no longer take the job",
      `mechanic ${quote.mechanicId} is not eligible for job ${job.id}`,
    );
  }

  await transaction.db
    .update(quotes)
    .set({ status: "hired" })
    .where(eq(quotes.id, quote.id));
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
    await lockMechanicProfile(db, mechanicId);
    const job = await lockJob(db, jobId);

    // The status can change until the job is locked, so the quote is read again.
    const quote = await getQuoteAsParty(db, quoteId, operator);
    if (quote.status === "hired") {
      return;
    }

    assertQuoteOffered(quote);
    assertTransitionAllowed(job, "matched", operator.role, now);

    await matchJobWithQuote(transaction, job, quote);
  });

  return getJob(context, operator, jobId);
}
