import { LEVEL_TERMS } from "../mechanics/levels.ts";
import type { MechanicLevel } from "../../db/schema/mechanics.ts";
import {
  getDiscountPercent,
  type PriceRates,
  type PriceTerms,
} from "../pricing/calculate-price.ts";
import type { JobRow } from "../../db/schema/jobs.ts";

/** Returns null for an open job with no hired quote. */
export function findPriceTerms({
  budgetCents,
  hoursTenths,
  rateCents,
  calloutCents,
  partsCents,
}: JobRow): PriceTerms | null {
  if (budgetCents !== null) {
    return { labour: { budgetCents }, calloutCents, partsCents };
  }

  return rateCents === null
    ? null
    : { labour: { hoursTenths, rateCents }, calloutCents, partsCents };
}

/** For a job that has been matched. */
export function getAgreedPriceTerms(job: JobRow): PriceTerms {
  const terms = findPriceTerms(job);
  if (!terms) {
    throw new Error(
      `job ${job.id} with status ${job.status} has neither budgetCents nor rateCents`,
    );
  }

  return terms;
}

/** `candidateLevel` sets the fee before the match has fixed it. */
export function getPriceRates(
  job: Pick<JobRow, "feePercent" | "discountPercent">,
  operator: { firstJobPaid: boolean },
  candidateLevel: MechanicLevel = "certified",
): PriceRates {
  return {
    feePercent: job.feePercent ?? LEVEL_TERMS[candidateLevel].feePercent,
    discountPercent: job.discountPercent ?? getDiscountPercent(operator),
  };
}
