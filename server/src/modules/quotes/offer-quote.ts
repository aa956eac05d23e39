import { and, eq, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { quotes, type QuoteRow } from "../../db/schema/quotes.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { assertArrivalInRange } from "../../domain/jobs/arrival.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { convertHoursToTenths } from "../../domain/pricing/hours.ts";
import type { Actor } from "../../actor.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { notifyOperator } from "../../services/jobs/notify-participants.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { endExpiredQualifications } from "../../services/mechanics/end-expired-qualifications.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { formatCents } from "../../utils/format.ts";
import { getQuoteView } from "../../views/quotes/get-quote-view.ts";
import type { Quote } from "../../views/quotes/schemas.ts";
import type { OfferQuoteInput } from "./schemas.ts";

/** A quote is never edited, so a hire always takes the price that the operator saw. Returns whether there was one. */
async function withdrawEarlierQuote(
  db: Database,
  isOwnQuote: SQL | undefined,
): Promise<boolean> {
  const withdrawnQuotes = await db
    .update(quotes)
    .set({ status: "withdrawn" })
    .where(and(isOwnQuote, eq(quotes.status, "offered")))
    .returning({ id: quotes.id });
  return withdrawnQuotes.length > 0;
}

async function insertQuote(
  { db, now }: Transaction,
  values: OfferQuoteInput & RequestKey & Pick<QuoteRow, "jobId" | "mechanicId">,
): Promise<string> {
  const rows = await db
    .insert(quotes)
    .values({
      ...values,
      status: "offered",
      hoursTenths: convertHoursToTenths(values.hours),
      createdAt: now,
    })
    .returning({ id: quotes.id });
  return getFirstRow(rows).id;
}

async function notifyQuoteOffered(
  transaction: Transaction,
  job: JobRow,
  quote: Quote,
  isRevision: boolean,
): Promise<void> {
  const quoteCount = await transaction.db.$count(
    quotes,
    eq(quotes.jobId, job.id),
  );

  await notifyOperator(transaction, {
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
  const requestKey = createRequestKey(input.clientId, input);
  const isOwnQuote = and(
    eq(quotes.jobId, jobId),
    eq(quotes.mechanicId, mechanic.id),
  );

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const profile = await lockMechanicProfile(db, mechanic.id);
    if (profile) {
      await endExpiredQualifications(transaction, profile);
    }
    const job = await lockJob(db, jobId);

    const repeatedQuoteId = await findRepeatedRowId(
      db,
      quotes,
      isOwnQuote,
      requestKey,
    );
    if (repeatedQuoteId) {
      return getQuoteView(transaction, mechanic, repeatedQuoteId);
    }

    await assertEligible(db, jobId, mechanic.id);
    assertActionAllowed("quote", job, mechanic, now);
    assertArrivalInRange(input.etaAt, job, now);

    const isRevision = await withdrawEarlierQuote(db, isOwnQuote);
    const quoteId = await insertQuote(transaction, {
      ...input,
      ...requestKey,
      jobId,
      mechanicId: mechanic.id,
    });
    await updateJob(transaction, job);

    const quote = await getQuoteView(transaction, mechanic, quoteId);
    await notifyQuoteOffered(transaction, job, quote, isRevision);
    return quote;
  });
}
