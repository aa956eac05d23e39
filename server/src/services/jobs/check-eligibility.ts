import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { createNotFoundError } from "../../errors.ts";
import { isCandidateForJob } from "./candidate-conditions.ts";
import { isEligibleForJob } from "./job-conditions.ts";

async function checkMechanicCondition(
  db: Database,
  jobId: string,
  mechanicId: string,
  condition: SQL | undefined,
): Promise<boolean> {
  const rows = await db
    .select({ jobId: jobs.id })
    .from(jobs)
    .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanicId))
    .where(and(eq(jobs.id, jobId), condition));
  return rows.length > 0;
}

export function checkEligibility(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  return checkMechanicCondition(db, jobId, mechanicId, isEligibleForJob);
}

export function checkCandidate(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  return checkMechanicCondition(db, jobId, mechanicId, isCandidateForJob);
}

/** A job is invisible to a mechanic who is not eligible for it, so the refusal is a 404. */
export async function assertEligible(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<void> {
  if (!(await checkEligibility(db, jobId, mechanicId))) {
    throw createNotFoundError("Job");
  }
}
