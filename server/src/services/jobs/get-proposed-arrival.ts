import { eq } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import { proposeArrival } from "../../domain/jobs/arrival.ts";
import { basePosition } from "../mechanics/eligibility.ts";
import { jobPosition } from "./job-conditions.ts";

export async function getProposedArrival(
  { db, now }: Transaction,
  jobId: string,
  mechanicId: string,
): Promise<Date> {
  const rows = await db
    .select({
      dueAt: jobs.dueAt,
      distanceNm: calculateDistanceNm(basePosition, jobPosition),
    })
    .from(jobs)
    .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanicId))
    .where(eq(jobs.id, jobId));

  const job = getFirstRow(rows);
  return proposeArrival(job, job.distanceNm, now);
}
