import { and, eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { createFieldError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { formatCents } from "../../utils/format.ts";
import { assertSameRequest, hashRequest } from "../../utils/idempotency.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { checkEligibility, lockJob } from "../../services/jobs/queries.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/queries.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { convertHoursToTenths } from "../../domain/pricing/hours.ts";
import { findQuoteByClientId } from "./queries.ts";
import { assertOpenForQuotes } from "../../domain/quotes/quote-access.ts";
import type { OfferQuoteInput, Quote } from "../../views/quotes/schemas.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { getQuoteView } from "../../views/quotes/get-quote-view.ts";

function assertArrivalInRange(etaAt: Date, now: Date): void {
  if (etaAt <= now) {
    throw createFieldError("etaAt", "Pick a time in the future");
  }

  if (etaAt > addMilliseconds(now, LIMITS.maxArrivalDays * DAY_MS)) {
    throw createFieldError(
      "etaAt",
      `Pick a time within ${LIMITS.maxArrivalDays} days`,
    );
  }
}

/** A quote is never edited, so a hire always takes the price that the operator saw. */
async function replaceOfferedQuote(
  { db, now }: Transaction,
  jobId: string,
  mechanicId: string,
  input: OfferQuoteInput,
): Promise<{ quoteId: string; isRevision: boolean }> {
  const withdrawnQuotes = await db
    .update(quotes)
    .set({ status: "withdrawn" })
    .where(
      and(
        eq(quotes.jobId, jobId),
        eq(quotes.mechanicId, mechanicId),
        eq(quotes.status, "offered"),
      ),
    )
    .returning({ id: quotes.id });

  const insertedQuotes = await db
    .insert(quotes)
    .values({
      ...input,
      jobId,
      mechanicId,
      requestHash: hashRequest(input),
      status: "offered",
      hoursTenths: convertHoursToTenths(input.hours),
      createdAt: now,
    })
    .returning({ id: quotes.id });

  return {
    quoteId: getFirstRow(insertedQuotes).id,
    isRevision: withdrawnQuotes.length > 0,
  };
}

async function notifyOperator(
  transaction: Transaction,
  job: JobRow,
  quote: Quote,
  isRevision: boolean,
): Promise<void> {
  const quoteCount = await transaction.db.$count(
    quotes,
    eq(quotes.jobId, job.id),
  );

  await notifyUsers(transaction, [job.operatorId], {
    type: quoteCount === 1 ? "first_quote" : "new_quote",
    jobId: job.id,
    sourceUserId: quote.mechanicId,
    title: `${isRevision ? "Revised" : "New"} quote: ${formatJobLabel(job)}`,
    body: `${quote.mechanic.displayName} quoted ${formatCents(quote.price.totalCents)}.`,
  });
}

export function offerQuote(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: OfferQuoteInput,
): Promise<Quote> {
  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockMechanicProfile(db, mechanic.id);
    const job = await lockJob(db, jobId);

    const existingQuote = await findQuoteByClientId(db, {
      jobId,
      mechanicId: mechanic.id,
      clientId: input.clientId,
    });
    if (existingQuote) {
      assertSameRequest(existingQuote, hashRequest(input));
      return getQuoteView(transaction, mechanic, existingQuote.id);
    }

    assertOpenForQuotes(
      job,
      await checkEligibility(db, jobId, mechanic.id),
      now,
    );
    assertArrivalInRange(input.etaAt, now);

    const { quoteId, isRevision } = await replaceOfferedQuote(
      transaction,
      jobId,
      mechanic.id,
      input,
    );
    const quote = await getQuoteView(transaction, mechanic, quoteId);

    await updateJob(transaction, job);
    await notifyOperator(transaction, job, quote, isRevision);
    return quote;
  });
}
