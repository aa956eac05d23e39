import { asc, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getPageParameters,
  type Cursor,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { checkEligibility } from "../../services/jobs/check-eligibility.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import type { JobQuote, Quote } from "./schemas.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { createQuoteView } from "./create-quote-view.ts";
import {
  findQuoteMinimums,
  type QuoteMinimums,
} from "./find-quote-minimums.ts";
import {
  defineQuoteViewQuery,
  isQuotedByViewer,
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

const pageConditions = [
  eq(quotes.jobId, sql.placeholder("jobId")),
  sql`${quotes.status} <> 'withdrawn'`,
  sql`(${quotes.etaAt}, ${quotes.id}) > (${sql.placeholder("cursorTimestamp")}, ${sql.placeholder("cursorId")})`,
];
const arrivalOrder = [asc(quotes.etaAt), asc(quotes.id)];

const allQuotesQuery = defineQuoteViewQuery(
  "list_job_quotes",
  pageConditions,
  arrivalOrder,
);

const ownQuotesQuery = defineQuoteViewQuery(
  "list_own_job_quotes",
  [...pageConditions, isQuotedByViewer],
  arrivalOrder,
);

async function fetchAllQuotes(
  { db, clock }: ServerContext,
  viewer: Actor,
  jobId: string,
  pageParameters: Record<string, unknown>,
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
  pageParameters: Record<string, unknown>,
): Promise<VisibleQuotes> {
  const rows = await ownQuotesQuery(db).execute({
    ...pageParameters,
    jobId,
    viewerId: mechanic.id,
  });
  if (rows.length === 0 && !(await checkEligibility(db, jobId, mechanic.id))) {
    throw createNotFoundError("Job");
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
