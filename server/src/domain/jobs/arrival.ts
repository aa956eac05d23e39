import type { JobRow } from "../../db/schema/jobs.ts";
import { createFieldError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../utils/time.ts";
import { estimateDriveMinutes } from "../airports/distance.ts";

/** How long after the promised arrival a job needs a dispatcher's attention. */
export const ARRIVAL_OVERDUE_AFTER_MS = 15 * MINUTE_MS;

const PREPARATION_MINUTES = 15;
const PROPOSAL_STEP_MS = 5 * MINUTE_MS;

/** The time to get ready and drive `distanceNm`, rounded up, or the job's due time if that is later. */
export function proposeArrival(
  { dueAt }: Pick<JobRow, "dueAt">,
  distanceNm: number,
  now: Date,
): Date {
  const delayMinutes = PREPARATION_MINUTES + estimateDriveMinutes(distanceNm);
  const earliestMs = now.getTime() + delayMinutes * MINUTE_MS;
  const etaAt = new Date(
    Math.ceil(earliestMs / PROPOSAL_STEP_MS) * PROPOSAL_STEP_MS,
  );

  return dueAt !== null && dueAt > etaAt ? dueAt : etaAt;
}

/** Throws a 400 on `etaAt` unless it is after `now` and at most `maxArrivalDays` after `now` or `dueAt`. */
export function assertArrivalInRange(
  etaAt: Date,
  { dueAt }: Pick<JobRow, "dueAt">,
  now: Date,
): void {
  if (etaAt <= now) {
    throw createFieldError("etaAt", "Pick a time in the future");
  }

  const baseTime = dueAt !== null && dueAt > now ? dueAt : now;
  if (etaAt > addMilliseconds(baseTime, LIMITS.maxArrivalDays * DAY_MS)) {
    throw createFieldError(
      "etaAt",
      `Pick a time within ${LIMITS.maxArrivalDays} days`,
    );
  }
}
