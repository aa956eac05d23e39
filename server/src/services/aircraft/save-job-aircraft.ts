import { and, eq, ne } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { lockSavedAircraft } from "./lock-aircraft.ts";

type AircraftJob = Pick<
  JobRow,
  | "id"
  | "operatorId"
  | "tailNumber"
  | "aircraftKey"
  | "aircraftType"
  | "requiredQualifications"
>;

async function isFirstJobOfAircraft(
  db: Database,
  job: AircraftJob,
): Promise<boolean> {
  const otherJobs = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(
        eq(jobs.operatorId, job.operatorId),
        eq(jobs.aircraftKey, job.aircraftKey),
        ne(jobs.id, job.id),
      ),
    )
    .limit(1);
  return otherJobs.length === 0;
}

/**
 * Saves the aircraft of a new job, or marks it as used. The job can be a copy of an old one, so it never
 * replaces a type or requirements that the operator edited, and never saves again an aircraft that was removed.
 */
export async function saveJobAircraft(
  { db, now }: Transaction,
  job: AircraftJob,
): Promise<void> {
  const { operatorId, tailNumber, aircraftType, requiredQualifications } = job;
  const savedAircraft = await lockSavedAircraft(db, operatorId, tailNumber);

  if (savedAircraft) {
    const isTypeKept = savedAircraft.isTypeEdited || aircraftType === null;
    const areRequirementsKept =
      savedAircraft.areRequirementsEdited ||
      requiredQualifications.length === 0;
    await db
      .update(aircraft)
      .set({
        lastUsedAt: now,
        aircraftType: isTypeKept ? savedAircraft.aircraftType : aircraftType,
        requiredQualifications: areRequirementsKept
          ? savedAircraft.requiredQualifications
          : requiredQualifications,
      })
      .where(eq(aircraft.id, savedAircraft.id));
  } else if (await isFirstJobOfAircraft(db, job)) {
    await db
      .insert(aircraft)
      .values({
        operatorId,
        tailNumber,
        aircraftType,
        requiredQualifications,
        lastUsedAt: now,
      })
      .onConflictDoNothing();
  }
}
