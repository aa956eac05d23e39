import type { ChangeRequestRow } from "../../db/schema/change-requests.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { convertHoursToTenths } from "../pricing/hours.ts";

export type ChangeAmounts = Pick<
  ChangeRequestRow,
  "oldHoursTenths" | "oldPartsCents" | "addHoursTenths" | "addPartsCents"
>;

type ChangeableTerms = Pick<JobRow, "hoursTenths" | "partsCents">;

export function createChangeAmounts(
  job: ChangeableTerms,
  input: { addHours: number; addPartsCents: number },
): ChangeAmounts {
  return {
    oldHoursTenths: job.hoursTenths,
    oldPartsCents: job.partsCents,
    addHoursTenths: convertHoursToTenths(input.addHours),
    addPartsCents: input.addPartsCents,
  };
}

export function getTermsBeforeChange(change: ChangeAmounts): ChangeableTerms {
  return {
    hoursTenths: change.oldHoursTenths,
    partsCents: change.oldPartsCents,
  };
}

/** Only one request is pending at a time, so its old terms are still the job's when it is approved. */
export function getTermsAfterChange(change: ChangeAmounts): ChangeableTerms {
  return {
    hoursTenths: change.oldHoursTenths + change.addHoursTenths,
    partsCents: change.oldPartsCents + change.addPartsCents,
  };
}
