import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../auth/authenticate-user.ts";
import { getPriceRates } from "../jobs/job-price.ts";
import { isEligibleForJob } from "../jobs/queries.ts";
import { jobs } from "../jobs/tables.ts";
import { mechanicProfiles } from "../mechanics/tables.ts";
import { convertHoursToTenths } from "../pricing/hours.ts";
import { createPriceView, type Price } from "../pricing/price-view.ts";
import { users } from "../users/tables.ts";
import { assertOpenForQuotes } from "./quote-access.ts";
import { getQuoteTerms } from "./quote-terms.ts";
import type { PreviewQuoteInput } from "./schemas.ts";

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
