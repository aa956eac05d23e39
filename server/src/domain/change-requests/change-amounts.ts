import type { ChangeRequestRow } from "../../db/schema/change-requests.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { createFieldError } from "../../errors.ts";
import { formatCents } from "../../utils/format.ts";
import { getAgreedPriceTerms } from "../jobs/job-price.ts";
import {
  calculatePrice,
  type PriceAmounts,
  type PriceRates,
} from "../pricing/calculate-price.ts";
import { convertTenthsToHours } from "../pricing/hours.ts";

/** What a request adds. A reduction is negative. */
export type Additions = Pick<
  ChangeRequestRow,
  "addHoursTenths" | "addCalloutCents" | "addPartsCents" | "partsLines"
>;

export type ChangeAmounts = Additions &
  Pick<
    ChangeRequestRow,
    "oldHoursTenths" | "oldCalloutCents" | "oldPartsCents"
  >;

type ChangeableTerms = Pick<
  JobRow,
  "hoursTenths" | "calloutCents" | "partsCents"
>;

export interface ChangePrices {
  oldPrice: PriceAmounts;
  newPrice: PriceAmounts;
}

export function createChangeAmounts(
  job: ChangeableTerms,
  additions: Additions,
): ChangeAmounts {
  return {
    ...additions,
    oldHoursTenths: job.hoursTenths,
    oldCalloutCents: job.calloutCents,
    oldPartsCents: job.partsCents,
  };
}

function getTermsBeforeChange(change: ChangeAmounts): ChangeableTerms {
  return {
    hoursTenths: change.oldHoursTenths,
    calloutCents: change.oldCalloutCents,
    partsCents: change.oldPartsCents,
  };
}

/** Only one request is pending at a time, so its old terms are still the job's when it is approved. */
export function getTermsAfterChange(change: ChangeAmounts): ChangeableTerms {
  return {
    hoursTenths: change.oldHoursTenths + change.addHoursTenths,
    calloutCents: change.oldCalloutCents + change.addCalloutCents,
    partsCents: change.oldPartsCents + change.addPartsCents,
  };
}

/** Two whole prices, to be subtracted. Pricing the addition alone would round a second time. */
export function calculateChangePrices(
  change: ChangeAmounts,
  job: JobRow,
  rates: PriceRates,
): ChangePrices {
  const calculateWithTerms = (terms: ChangeableTerms) =>
    calculatePrice(getAgreedPriceTerms({ ...job, ...terms }), rates);

  return {
    oldPrice: calculateWithTerms(getTermsBeforeChange(change)),
    newPrice: calculateWithTerms(getTermsAfterChange(change)),
  };
}

/** The most that `addCalloutCents` can deduct. On a budget job it includes the budget. */
export function getReducibleCalloutCents({
  budgetCents,
  calloutCents,
}: JobRow): number {
  return budgetCents === null ? calloutCents : budgetCents + calloutCents;
}

/** Throws a 400 if `additions` would take a component of the bill below zero, or all of them to zero. */
export function assertBillStaysPositive(
  job: JobRow,
  additions: Additions,
): void {
  const reducibleCalloutCents = getReducibleCalloutCents(job);
  const newCalloutCents = reducibleCalloutCents + additions.addCalloutCents;
  const newHoursTenths = job.hoursTenths + additions.addHoursTenths;
  const newPartsCents = job.partsCents + additions.addPartsCents;

  if (newHoursTenths < 0) {
    throw createFieldError(
      "addHours",
      `The bill has only ${convertTenthsToHours(job.hoursTenths)} h to take off`,
    );
  }
  if (newCalloutCents < 0) {
    throw createFieldError(
      "addCalloutCents",
      `The ${job.mode === "budget" ? "budget" : "call-out"} is only ${formatCents(reducibleCalloutCents)}`,
    );
  }
  if (newPartsCents < 0) {
    throw createFieldError(
      additions.partsLines.length > 0 ? "partsLines" : "addPartsCents",
      `The bill has only ${formatCents(job.partsCents)} of parts to take off`,
    );
  }

  const hasPaidHours = job.mode === "open" && newHoursTenths > 0;
  if (!hasPaidHours && newCalloutCents === 0 && newPartsCents === 0) {
    throw createFieldError("addCalloutCents", "The total must stay above $0");
  }
}
