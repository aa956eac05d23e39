import { and, asc, eq, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  type Cursor,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createQuoteView } from "./create-quote-view.ts";
import {
  findQuoteMinimums,
  type QuoteMinimums,
} from "./find-quote-minimums.ts";
import type { JobQuote, Quote } from "./schemas.ts";
import {
  isQuotedBy,
  selectQuoteViews,
  type QuoteViewRow,
} from "./select-quote-views.ts";

interface VisibleQuotes {
  rows: QuoteViewRow[];
  minimums: QuoteMinimums | null;
}

const MIN_CURSOR: Cursor = {
  timestamp: new Date(0),
  id: "00000000-0000-0000-0000-000000000000",
};

type QuotePageParameters = PageParameters & { jobId: string };

function selectQuotePage(
  db: Database,
  placeholder: PlaceholderFactory<QuotePageParameters>,
  condition?: SQL,
) {
  return selectQuoteViews(db)
    .where(
      and(
        condition,
        eq(quotes.jobId, placeholder("jobId")),
        sql`${quotes.status} <> 'withdrawn'`,
        sql`(${quotes.etaAt}, ${quotes.id}) > (${placeholder("cursorTimestamp")}, ${placeholder("cursorId")})`,
      ),
    )
    .orderBy(asc(quotes.etaAt), asc(quotes.id))
    .limit(placeholder("rowLimit"));
}

const allQuotesQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<QuotePageParameters>) =>
    selectQuotePage(db, placeholder).prepare("list_job_quotes"),
);

const ownQuotesQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<
      QuotePageParameters & { mechanicId: string }
    >,
  ) =>
    selectQuotePage(
      db,
      placeholder,
      isQuotedBy(placeholder("mechanicId")),
    ).prepare("list_own_job_quotes"),
);

async function fetchAllQuotes(
  { db, clock }: ServerContext,
  viewer: Actor,
  jobId: string,
  pageParameters: PageParameters,
): Promise<VisibleQuotes> {
  const jobWithRates = await getJobWithRates(db, jobId, viewer);

  return {
    rows: await allQuotesQuery(db).execute({ ...pageParameters, jobId }),
    minimums: await findQuoteMinimums(db, jobWithRates, clock.now()),
  };
}

/** Returns no minimums, which would tell the mechanic about competing quotes. */
async function fetchOwnQuotes(
  { db }: ServerContext,
  mechanic: Actor,
  jobId: string,
  pageParameters: PageParameters,
): Promise<VisibleQuotes> {
  const rows = await ownQuotesQuery(db).execute({
    ...pageParameters,
    jobId,
    mechanicId: mechanic.id,
  });
  if (rows.length === 0) {
    await assertEligible(db, jobId, mechanic.id);
  }

  return { rows, minimums: null };
}

function addComparisonTags(
  quote: Quote,
  minimums: QuoteMinimums | null,
): JobQuote {
  const isCompared = quote.isHireable && minimums !== null;
  return {
    ...quote,
    isSoonest: isCompared && quote.etaAt.getTime() === minimums.etaMs,
    isLowest: isCompared && quote.price.totalCents === minimums.totalCents,
  };
}

export async function listJobQuotes(
  context: ServerContext,
  viewer: Actor,
  jobId: string,
  { cursor = MIN_CURSOR, limit }: PageQuery,
): Promise<Page<JobQuote>> {
  const fetchQuotes =
    viewer.role === "mechanic" ? fetchOwnQuotes : fetchAllQuotes;
  const { rows, minimums } = await fetchQuotes(
    context,
    viewer,
    jobId,
    getPageParameters({ cursor, limit }),
  );

  const now = context.clock.now();
  const jobQuotes = rows.map((row) =>
    addComparisonTags(createQuoteView(row, viewer, now), minimums),
  );
  return createPage(jobQuotes, limit, (quote) => ({
    timestamp: quote.etaAt,
    id: quote.id,
  }));
}
