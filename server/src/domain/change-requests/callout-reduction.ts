import type { JobRow } from "../../db/schema/jobs.ts";
import { getReducibleCalloutCents, type Additions } from "./change-amounts.ts";

/** For a budget or a quote that names no call-out, because the total must stay above zero. */
const DEFAULT_CALLOUT_CENTS = 100_00;

/** Takes the labor and the parts off the bill, and leaves a call-out of `calloutCents`. */
export function createCalloutReduction(
  job: JobRow,
  calloutCents: number | undefined,
): Additions {
  const hasQuotedCallout = job.mode === "open" && job.calloutCents > 0;
  const newCalloutCents =
    calloutCents ??
    (hasQuotedCallout ? job.calloutCents : DEFAULT_CALLOUT_CENTS);
  const credit = {
    description: "Parts not installed",
    partNumber: null,
    amountCents: -job.partsCents,
  };

  return {
    addHoursTenths: -job.hoursTenths,
    addCalloutCents: newCalloutCents - getReducibleCalloutCents(job),
    addPartsCents: -job.partsCents,
    partsLines: job.partsCents === 0 ? [] : [credit],
  };
}
