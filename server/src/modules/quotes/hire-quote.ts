import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import { assertTransitionAllowed } from "../jobs/lifecycle.ts";
import { lockJob } from "../jobs/queries.ts";
import type { JobRow } from "../jobs/tables.ts";
import { getJob } from "../jobs/view/get-job.ts";
import type { Job } from "../jobs/view/job-schema.ts";
import { assignMechanic } from "../jobs/writes/assign-mechanic.ts";
import { lockMechanicProfile } from "../mechanics/queries.ts";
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
