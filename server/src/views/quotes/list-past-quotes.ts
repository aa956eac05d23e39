import { and, lte, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { getQuoteOutcome } from "../../domain/quotes/quote-outcome.ts";
import {
  defineOwnQuoteQuery,
  fetchOwnQuotePage,
} from "./fetch-own-quote-page.ts";
import type { PastQuote } from "./schemas.ts";

const isRevised = sql`${quotes.status} = 'withdrawn' and exists (
  select from ${quotes} as revisions
  where revisions.job_id = ${quotes.jobId} and revisions.mechanic_id = ${quotes.mechanicId}
    and (revisions.status <> 'withdrawn' or (revisions.created_at, revisions.id) > (${quotes.createdAt}, ${quotes.id}))
)`;

const pastQuotesQuery = defineOwnQuoteQuery("list_past_quotes", (now) =>
  and(
    sql`${quotes.status} <> 'hired' and not (${isRevised})`,
    sql`(${quotes.status} <> 'offered' or ${lte(jobs.expiresAt, now)})`,
  ),
);

/** The mechanic's last quote on each job, if it was withdrawn or lost. */
export function listPastQuotes(
  context: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<PastQuote>> {
  return fetchOwnQuotePage(
    context,
    mechanic,
    pastQuotesQuery,
    pageQuery,
    ({ quote, job }) => ({ outcome: getQuoteOutcome(quote, job) }),
  );
}
