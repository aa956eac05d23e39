import { LEVEL_TERMS } from "../mechanics/levels.ts";
import type { MechanicLevel } from "../../db/schema/mechanics.ts";
import {
  getDiscountPercent,
  type PriceRates,
  type PriceTerms,
} from "../pricing/calculate-price.ts";
import type { JobRow } from "../../db/schema/jobs.ts";

/** Returns null for an open job with no hired quote. */
export function findPriceTerms(job: JobRow): PriceTerms | null {
  const { budgetCents, hoursTenths, rateCents, calloutCents } = job;
  const { partsCents, partsLines, visitCount } = job;
  const otherTerms = { partsCents, partsLines, visitCount };

  if (budgetCents !== null) {
    // A budget includes its call-out, so a negative call-out is taken from it.
    return {
      labour: { budgetCents: budgetCents + Math.min(calloutCents, 0) },
      calloutCents: Math.max(calloutCents, 0),
      ...otherTerms,
    };
  }

  return rateCents === null
    ? null
    : { labour: { hoursTenths, rateCents }, calloutCents, ...otherTerms };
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

/** The fee that a match with a mechanic of `level` fixes. */
export function getMatchFeePercent(
  job: Pick<JobRow, "isPaidDirectly">,
  level: MechanicLevel,
): number {
  return job.isPaidDirectly ? 0 : LEVEL_TERMS[level].feePercent;
}

/** `candidateLevel` sets the fee before the match has fixed it. */
export function getPriceRates(
  job: Pick<JobRow, "feePercent" | "discountPercent" | "isPaidDirectly">,
  operator: { firstJobPaid: boolean },
  candidateLevel: MechanicLevel = "certified",
): PriceRates {
  if (job.isPaidDirectly) {
    return { feePercent: 0, discountPercent: 0 };
  }

  return {
    feePercent: job.feePercent ?? getMatchFeePercent(job, candidateLevel),
    discountPercent: job.discountPercent ?? getDiscountPercent(operator),
  };
}
