import { desc, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import type { Actor } from "../../actor.ts";
import { isUnexpired } from "../../services/jobs/job-conditions.ts";
import type { OpenQuote } from "./schemas.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { createQuoteView } from "./create-quote-view.ts";
import {
  defineQuoteViewQuery,
  isQuotedByViewer,
} from "./select-quote-views.ts";

const openQuotesQuery = defineQuoteViewQuery(
  "list_open_quotes",
  [
    isQuotedByViewer,
    sql`${quotes.status} = 'offered'`,
    isUnexpired,
    isBeforeCursor(quotes.createdAt, quotes.id),
  ],
  [desc(quotes.createdAt), desc(quotes.id)],
);

export async function listOpenQuotes(
  { db, clock }: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<OpenQuote>> {
  const now = clock.now();
  const rows = await openQuotesQuery(db).execute({
    ...getPageParameters(pageQuery),
    viewerId: mechanic.id,
    now,
  });

  const openQuotes = rows.map((row) => ({
    ...createQuoteView(row, mechanic, now),
    job: { ...row.job, airport: row.airport },
  }));
  return createPage(openQuotes, pageQuery.limit, getCreationCursor);
}
