import { desc, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobs } from "../../db/schema/jobs.ts";
import {
  calculateOnTimeRecord,
  type OnTimeRecord,
} from "../../domain/mechanics/on-time-record.ts";
import { LIMITS } from "../../limits.ts";

export async function getOnTimeRecord(
  db: Database,
  mechanicId: string,
): Promise<OnTimeRecord> {
  const latestJobs = await db
    .select({
      firstEtaAt: jobs.firstEtaAt,
      workingAt: jobs.workingAt,
      cancelledAt: jobs.cancelledAt,
    })
    .from(jobs)
    .where(eq(jobs.mechanicId, mechanicId))
    .orderBy(desc(jobs.createdAt), desc(jobs.id))
    .limit(LIMITS.maxOnTimeJobs);

  return calculateOnTimeRecord(latestJobs);
}
