import { eq } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import { proposeArrival } from "../../domain/jobs/arrival.ts";
import { basePosition } from "../mechanics/eligibility.ts";
import { jobPosition } from "./job-conditions.ts";

const travelQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ jobId: string; mechanicId: string }>,
  ) =>
    db
      .select({
        dueAt: jobs.dueAt,
        distanceNm: calculateDistanceNm(basePosition, jobPosition),
      })
      .from(jobs)
      .innerJoin(
        mechanicProfiles,
        eq(mechanicProfiles.userId, placeholder("mechanicId")),
      )
      .where(eq(jobs.id, placeholder("jobId")))
      .prepare("get_travel_distance"),
);

export async function getProposedArrival(
  { db, now }: Transaction,
  jobId: string,
  mechanicId: string,
): Promise<Date> {
  const job = getFirstRow(await travelQuery(db).execute({ jobId, mechanicId }));
  return proposeArrival(job, job.distanceNm, now);
}
