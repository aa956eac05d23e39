import { and, desc, gt, sql } from "drizzle-orm";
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
import { createQuoteView } from "./create-quote-view.ts";
import type { OpenQuote } from "./schemas.ts";
import { isQuotedBy, selectQuoteViews } from "./select-quote-views.ts";

const openQuotesQuery = definePreparedQuery(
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
          sql`${quotes.status} = 'offered'`,
          gt(jobs.expiresAt, placeholder("now")),
          isBeforeCursor(quotes.createdAt, quotes.id),
        ),
      )
      .orderBy(desc(quotes.createdAt), desc(quotes.id))
      .limit(placeholder("rowLimit"))
      .prepare("list_open_quotes"),
);

export async function listOpenQuotes(
  { db, clock }: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<OpenQuote>> {
  const now = clock.now();
  const rows = await openQuotesQuery(db).execute({
    ...getPageParameters(pageQuery),
    mechanicId: mechanic.id,
    now,
  });

  const openQuotes = rows.map((row) => ({
    ...createQuoteView(row, mechanic, now),
    job: { ...row.job, airport: row.airport },
  }));
  return createPage(openQuotes, pageQuery.limit, getCreationCursor);
}
