import { createConflictError } from "../../errors.ts";
import { assertOpenToCandidate } from "../jobs/job-access.ts";
import type { JobRow } from "../../db/schema/jobs.ts";

export function assertOpenForQuotes(
  job: JobRow,
  isEligible: boolean,
  now: Date,
): void {
  assertOpenToCandidate(job, isEligible, now);

  if (job.mode !== "open") {
    throw createConflictError(
      "wrong_hiring_mode",
      "This job has a set budget and takes no quotes",
      `job ${job.id} has mode ${job.mode}, expected open`,
    );
  }
}
