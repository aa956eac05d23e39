import { and, eq, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { createNotFoundError } from "../../errors.ts";
import { isCandidateForJob } from "./candidate-conditions.ts";
import { isEligibleForJob } from "./job-conditions.ts";

function defineMechanicCheck(
  statementName: string,
  condition: SQL | undefined,
) {
  return definePreparedQuery(
    (
      db,
      placeholder: PlaceholderFactory<{ jobId: string; mechanicId: string }>,
    ) =>
      db
        .select({ jobId: jobs.id })
        .from(jobs)
        .innerJoin(
          mechanicProfiles,
          eq(mechanicProfiles.userId, placeholder("mechanicId")),
        )
        .where(and(eq(jobs.id, placeholder("jobId")), condition))
        .prepare(statementName),
  );
}

const eligibilityQuery = defineMechanicCheck(
  "check_eligibility",
  isEligibleForJob,
);
const candidateQuery = defineMechanicCheck(
  "check_candidate",
  isCandidateForJob,
);

export async function checkEligibility(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const rows = await eligibilityQuery(db).execute({ jobId, mechanicId });
  return rows.length > 0;
}

export async function checkCandidate(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const rows = await candidateQuery(db).execute({ jobId, mechanicId });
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
