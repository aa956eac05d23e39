import { and, desc, type Placeholder, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
  type PreparedQuery,
} from "../../db/prepared-query.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { createQuoteView } from "./create-quote-view.ts";
import type { OpenQuote } from "./schemas.ts";
import {
  isQuotedBy,
  selectQuoteViews,
  type QuoteViewRow,
} from "./select-quote-views.ts";

type OwnQuoteParameters = PageParameters & { mechanicId: string; now: Date };

type OwnQuoteQuery = (
  db: Database,
) => PreparedQuery<OwnQuoteParameters, QuoteViewRow[]>;

/** One mechanic's quotes that meet the condition, newest first. */
export function defineOwnQuoteQuery(
  statementName: string,
  createCondition: (now: Placeholder) => SQL | undefined,
): OwnQuoteQuery {
  return definePreparedQuery(
    (db, placeholder: PlaceholderFactory<OwnQuoteParameters>) =>
      selectQuoteViews(db)
        .where(
          and(
            isQuotedBy(placeholder("mechanicId")),
            createCondition(placeholder("now")),
            isBeforeCursor(quotes.createdAt, quotes.id),
          ),
        )
        .orderBy(desc(quotes.createdAt), desc(quotes.id))
        .limit(rowLimitPlaceholder)
        .prepare(statementName),
  );
}

/** `getListFields` returns the fields that only this list has. */
export async function fetchOwnQuotePage<ListFields>(
  { db, clock }: ServerContext,
  mechanic: Actor,
  query: OwnQuoteQuery,
  pageQuery: PageQuery,
  getListFields: (row: QuoteViewRow) => ListFields,
): Promise<Page<OpenQuote & ListFields>> {
  const now = clock.now();
  const rows = await query(db).execute({
    ...getPageParameters(pageQuery),
    mechanicId: mechanic.id,
    now,
  });

  const quoteViews = rows.map((row) => ({
    ...createQuoteView(row, mechanic, now),
    job: { ...row.job, airport: row.airport },
    ...getListFields(row),
  }));
  return createPage(quoteViews, pageQuery.limit, getCreationCursor);
}
