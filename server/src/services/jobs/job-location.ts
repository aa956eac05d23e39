import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobLocations } from "../../db/schema/locations.ts";

export async function isLocationShared(
  db: Database,
  jobId: string,
): Promise<boolean> {
  const rowCount = await db.$count(jobLocations, eq(jobLocations.jobId, jobId));
  return rowCount > 0;
}

export async function deleteJobLocation(
  db: Database,
  jobId: string,
): Promise<void> {
  await db.delete(jobLocations).where(eq(jobLocations.jobId, jobId));
}
