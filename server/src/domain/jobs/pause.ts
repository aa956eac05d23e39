import { z } from "zod";
import type { JobRow } from "../../db/schema/jobs.ts";
import { createFieldError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";

export const pauseSchema = z
  .object({
    pausedAt: z.date(),
    returnAt: z.date(),
    note: z.string().nullable(),
    trackingNumber: z.string().nullable(),
  })
  .meta({ id: "Pause", description: "The mechanic is waiting for parts" });

export type Pause = z.output<typeof pauseSchema>;

/** A pause ends when the job leaves the status working. */
export function findPause(job: JobRow): Pause | null {
  const { status, pausedAt, returnAt } = job;
  if (status !== "working" || pausedAt === null || returnAt === null) {
    return null;
  }

  return {
    pausedAt,
    returnAt,
    note: job.pauseNote,
    trackingNumber: job.pauseTrackingNumber,
  };
}

/** Compares with `occurredAt`, because a pause that was queued offline can arrive after its `returnAt`. */
export function assertReturnInRange(returnAt: Date, occurredAt: Date): void {
  if (returnAt <= occurredAt) {
    throw createFieldError("returnAt", "Pick a time in the future");
  }
  if (returnAt > addMilliseconds(occurredAt, LIMITS.maxPauseDays * DAY_MS)) {
    throw createFieldError(
      "returnAt",
      `Pick a time within ${LIMITS.maxPauseDays} days`,
    );
  }
}
