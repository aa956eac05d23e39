import { and, gt, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { quotes } from "../../db/schema/quotes.ts";
import {
  defineOwnQuoteQuery,
  fetchOwnQuotePage,
} from "./fetch-own-quote-page.ts";
import type { OpenQuote } from "./schemas.ts";

const openQuotesQuery = defineOwnQuoteQuery("list_open_quotes", (now) =>
  and(sql`${quotes.status} = 'offered'`, gt(jobs.expiresAt, now)),
);

export function listOpenQuotes(
  context: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<OpenQuote>> {
  return fetchOwnQuotePage(
    context,
    mechanic,
    openQuotesQuery,
    pageQuery,
    () => ({}),
  );
}
