import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { createNotFoundError } from "../../errors.ts";
import { isEligibleForJob } from "./job-conditions.ts";

export async function checkEligibility(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const rows = await db
    .select({ jobId: jobs.id })
    .from(jobs)
    .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanicId))
    .where(and(eq(jobs.id, jobId), isEligibleForJob));
  return rows.length > 0;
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
