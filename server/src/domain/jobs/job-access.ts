import { createConflictError, createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import type { MechanicStatus } from "../../db/schema/mechanics.ts";
import { createStatusConflictError, getEffectiveStatus } from "./lifecycle.ts";
import type { JobRow } from "../../db/schema/jobs.ts";

/** A candidate is a mechanic who is not assigned to the job. */
export type JobRelation =
  "operator" | "assigned_mechanic" | "candidate_mechanic" | "dispatcher";

/** `mechanicStatus` is that of the job's mechanic, who loses access while not approved. */
export function isJobParty(
  job: Pick<JobRow, "operatorId" | "mechanicId">,
  mechanicStatus: MechanicStatus | null,
  actor: Actor,
): boolean {
  return (
    job.operatorId === actor.id ||
    (job.mechanicId === actor.id && mechanicStatus === "approved")
  );
}

/** Call it only for an actor whose access to `job` has been checked. */
export function getJobRelation(job: JobRow, actor: Actor): JobRelation {
  if (actor.role === "operator" || actor.role === "dispatcher") {
    return actor.role;
  }

  return job.mechanicId === actor.id
    ? "assigned_mechanic"
    : "candidate_mechanic";
}

/** An ineligible mechanic gets 404. An eligible one who comes too late is told why. */
export function assertOpenToCandidate(
  job: JobRow,
  isEligible: boolean,
  now: Date,
): void {
  if (!isEligible) {
    throw createNotFoundError("Job");
  }

  assertJobPosted(job, now);
}

/** Throws a 409 that says whether the job was taken, was cancelled or has expired. */
export function assertJobPosted(job: JobRow, now: Date): void {
  if (job.mechanicId !== null && job.status !== "cancelled") {
    throw createConflictError(
      "job_already_taken",
      "Job already taken",
      `job ${job.id} is assigned to mechanic ${job.mechanicId}`,
    );
  }

  const status = getEffectiveStatus(job, now);
  if (status !== "posted") {
    throw createStatusConflictError(
      status,
      `job ${job.id} has status ${status}, expected posted`,
    );
  }
}
