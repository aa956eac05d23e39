import { and, eq, lte } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { LIMITS } from "../../limits.ts";
import { basePosition } from "../mechanics/eligibility.ts";
import { isQualifiedForJob, jobPosition } from "./job-conditions.ts";

export const candidateDistanceNm = calculateDistanceNm(
  basePosition,
  jobPosition,
);

/** The mechanics whom a dispatcher may invite, as a condition on a query that joins `jobs` and `mechanicProfiles`. */
export const isCandidateForJob = and(
  isQualifiedForJob,
  lte(candidateDistanceNm, LIMITS.candidateRadiusNm),
);

export async function checkCandidate(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const rows = await db
    .select({ jobId: jobs.id })
    .from(jobs)
    .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanicId))
    .where(and(eq(jobs.id, jobId), isCandidateForJob));
  return rows.length > 0;
}
