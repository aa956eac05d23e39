import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { getPriceRates } from "../../domain/jobs/job-price.ts";
import { convertHoursToTenths } from "../../domain/pricing/hours.ts";
import { getQuoteTerms } from "../../domain/quotes/quote-terms.ts";
import { createNotFoundError } from "../../errors.ts";
import { jobStateSelection } from "../../services/jobs/get-job-state.ts";
import { isEligibleForJob } from "../../services/jobs/job-conditions.ts";
import { createPriceView, type Price } from "../../views/pricing/price-view.ts";
import type { PreviewQuoteInput } from "./schemas.ts";

export async function previewQuote(
  { db, clock }: ServerContext,
  mechanic: Actor,
  jobId: string,
  input: PreviewQuoteInput,
): Promise<Price> {
  const [row] = await db
    .select({
      job: jobStateSelection,
      operator: { firstJobPaid: operatorAccounts.firstJobPaid },
      level: mechanicProfiles.level,
    })
    .from(jobs)
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanic.id))
    .where(and(eq(jobs.id, jobId), isEligibleForJob));
  if (!row) {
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
