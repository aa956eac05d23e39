import { and, eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { calculatePrice } from "../../domain/pricing/calculate-price.ts";
import { getQuoteTerms } from "../../domain/quotes/quote-terms.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import type { JobWithRates } from "../../services/pricing/get-job-with-rates.ts";

export interface QuoteMinimums {
  etaMs: number;
  totalCents: number;
}

const hireableQuotesQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({
        etaAt: quotes.etaAt,
        hoursTenths: quotes.hoursTenths,
        rateCents: quotes.rateCents,
        calloutCents: quotes.calloutCents,
        partsLines: quotes.partsLines,
      })
      .from(quotes)
      .innerJoin(jobs, eq(jobs.id, quotes.jobId))
      .innerJoin(
        mechanicProfiles,
        eq(mechanicProfiles.userId, quotes.mechanicId),
      )
      .where(
        and(
          eq(quotes.jobId, placeholder("jobId")),
          sql`${quotes.status} = 'offered'`,
          isEligibleForJob,
        ),
      )
      .prepare("list_hireable_quotes"),
);

/** The soonest future arrival and lowest total across all pages. Null with fewer than two quotes to compare. */
export async function findQuoteMinimums(
  db: Database,
  { job, rates }: JobWithRates,
  now: Date,
): Promise<QuoteMinimums | null> {
  const hireableQuotes = await hireableQuotesQuery(db).execute({
    jobId: job.id,
  });
  if (hireableQuotes.length < 2) {
    return null;
  }

  const prices = hireableQuotes.map((quote) =>
    calculatePrice(getQuoteTerms(quote), rates),
  );
  const futureQuotes = hireableQuotes.filter((quote) => quote.etaAt > now);

  return {
    etaMs: Math.min(...futureQuotes.map((quote) => quote.etaAt.getTime())),
    totalCents: Math.min(...prices.map((price) => price.totalCents)),
  };
}
