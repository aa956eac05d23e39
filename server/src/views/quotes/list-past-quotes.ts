import { and, desc, lte, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { getQuoteOutcome } from "../../domain/quotes/quote-outcome.ts";
import { createQuoteView } from "./create-quote-view.ts";
import type { PastQuote } from "./schemas.ts";
import { isQuotedBy, selectQuoteViews } from "./select-quote-views.ts";

const isRevised = sql`${quotes.status} = 'withdrawn' and exists (
  select from ${quotes} as revisions
  where revisions.job_id = ${quotes.jobId} and revisions.mechanic_id = ${quotes.mechanicId}
    and (revisions.status <> 'withdrawn' or (revisions.created_at, revisions.id) > (${quotes.createdAt}, ${quotes.id}))
)`;

const pastQuotesQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<
      PageParameters & { mechanicId: string; now: Date }
    >,
  ) =>
    selectQuoteViews(db)
      .where(
        and(
          isQuotedBy(placeholder("mechanicId")),
          sql`${quotes.status} <> 'hired' and not (${isRevised})`,
          sql`(${quotes.status} <> 'offered' or ${lte(jobs.expiresAt, placeholder("now"))})`,
          isBeforeCursor(quotes.createdAt, quotes.id),
        ),
      )
      .orderBy(desc(quotes.createdAt), desc(quotes.id))
      .limit(placeholder("rowLimit"))
      .prepare("list_past_quotes"),
);

/** The mechanic's last quote on each job, if it was withdrawn or lost. */
export async function listPastQuotes(
  { db, clock }: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<PastQuote>> {
  const now = clock.now();
  const rows = await pastQuotesQuery(db).execute({
    ...getPageParameters(pageQuery),
    mechanicId: mechanic.id,
    now,
  });

  const pastQuotes = rows.map((row) => ({
    ...createQuoteView(row, mechanic, now),
    outcome: getQuoteOutcome(row.quote, row.job),
    job: { ...row.job, airport: row.airport },
  }));
  return createPage(pastQuotes, pageQuery.limit, getCreationCursor);
}
