import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { isEligibleForJob } from "../../services/jobs/queries.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { convertHoursToTenths } from "../../domain/pricing/hours.ts";
import { createPriceView, type Price } from "../../views/pricing/price-view.ts";
import { users } from "../../db/schema/users.ts";
import { assertOpenForQuotes } from "../../domain/quotes/quote-access.ts";
import { getQuoteTerms } from "../../domain/quotes/quote-terms.ts";
import type { PreviewQuoteInput } from "../../views/quotes/schemas.ts";

const candidateJobQuery = definePreparedQuery((db) =>
  db
    .select({
      job: jobs,
      operator: { firstJobPaid: users.firstJobPaid },
      level: mechanicProfiles.level,
      isEligible: isEligibleForJob,
    })
    .from(jobs)
    .innerJoin(users, eq(users.id, jobs.operatorId))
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
  if (!row) {
    throw createNotFoundError("Job");
  }
  assertOpenForQuotes(row.job, row.isEligible, clock.now());

  const terms = getQuoteTerms({
    ...input,
    hoursTenths: convertHoursToTenths(input.hours),
  });
  const rates = getPriceRates(row.job, row.operator, row.level);
  return createPriceView(terms, rates, mechanic.role);
}
