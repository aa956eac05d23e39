import { z } from "zod";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { QuoteRow } from "../../db/schema/quotes.ts";

export const quoteOutcomeSchema = z
  .enum(["withdrawn", "other_mechanic_hired", "job_cancelled", "job_expired"])
  .meta({ id: "QuoteOutcome" });

/** Why a quote that is no longer offered was not hired. */
export function getQuoteOutcome(
  quote: Pick<QuoteRow, "status">,
  job: Pick<JobRow, "status" | "mechanicId">,
): z.output<typeof quoteOutcomeSchema> {
  if (quote.status === "withdrawn") {
    return "withdrawn";
  }
  if (job.mechanicId !== null) {
    return "other_mechanic_hired";
  }

  return job.status === "cancelled" ? "job_cancelled" : "job_expired";
}
