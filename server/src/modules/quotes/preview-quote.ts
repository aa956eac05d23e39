import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { convertHoursToTenths } from "../../domain/pricing/hours.ts";
import { getQuoteTerms } from "../../domain/quotes/quote-terms.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { createPriceView, type Price } from "../../views/pricing/price-view.ts";
import type { PreviewQuoteInput } from "./schemas.ts";

const candidateJobQuery = definePreparedQuery((db) =>
  db
    .select({
      job: jobStateSelection,
      operator: { firstJobPaid: operatorAccounts.firstJobPaid },
      level: mechanicProfiles.level,
      isEligible: isEligibleForJob,
    })
    .from(jobs)
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(
      mechanicProfiles,
      eq(mechanicProfiles.userId, sql.placeholder("mechanicId")),
    )
    .where(eq(jobs.id, sql.placeholder("jobId")))
    .prepare("get_job_for_quote_preview"),
);

export async function previewQuote(
  { db, clock }: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: PreviewQuoteInput,
): Promise<Price> {
  const [row] = await candidateJobQuery(db).execute({
    jobId,
    mechanicId: mechanic.id,
  });
  if (!row?.isEligible) {
    throw createNotFoundError("Job");
  }
  assertActionAllowed("quote", row.job, mechanic, clock.now());

  const terms = getQuoteTerms({
    ...input,
    hoursTenths: convertHoursToTenths(input.hours),
  });
  const rates = getPriceRates(row.job, row.operator, row.level);
  return createPriceView(terms, rates, mechanic.role);
}
