import { and, eq, isNull, lte, or } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { jobLocations } from "../../db/schema/locations.ts";
import { createConflictError } from "../../errors.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";
import { listParticipantIds } from "../../services/jobs/get-participant-ids.ts";
import { jobPosition } from "../../services/jobs/job-conditions.ts";
import { isLocationShared } from "../../services/jobs/job-location.ts";
import {
  addTravelEstimate,
  type JobLocation,
} from "../../views/locations/location-view.ts";
import { resolveRecordedAt } from "./resolve-recorded-at.ts";
import type { LocationPacket } from "./schemas.ts";

type Position = Pick<JobLocation, "lat" | "lng" | "recordedAt">;

/**
 * Returns the distance to the airport, or undefined if sharing is off or the stored position is newer.
 * The row exists only while sharing is on, so this needs no status check and no job lock.
 */
async function storePosition(
  db: Database,
  jobId: string,
  position: Position,
): Promise<number | undefined> {
  const [row] = await db
    .update(jobLocations)
    .set(position)
    .from(jobs)
    .where(
      and(
        eq(jobLocations.jobId, jobId),
        eq(jobs.id, jobId),
        or(
          isNull(jobLocations.recordedAt),
          lte(jobLocations.recordedAt, position.recordedAt),
        ),
      ),
    )
    .returning({ distanceNm: calculateDistanceNm(jobLocations, jobPosition) });
  return row?.distanceNm;
}

async function assertSharingLocation(
  db: Database,
  jobId: string,
): Promise<void> {
  if (!(await isLocationShared(db, jobId))) {
    throw createConflictError(
      "location_sharing_off",
      "Location sharing is off for this job",
      `job ${jobId} received a position while sharing is disabled`,
    );
  }
}

/** A position that is older than the stored one is accepted and discarded. */
export async function updateLocation(
  { db, clock, emitter }: ServerContext,
  mechanic: Actor,
  { jobId, lat, lng, recordedAt }: LocationPacket,
): Promise<void> {
  const job = await getJobAsParty(db, jobId, mechanic);
  const position = {
    lat,
    lng,
    recordedAt: resolveRecordedAt(recordedAt, clock.now()),
  };

  const distanceNm = await storePosition(db, job.id, position);
  if (distanceNm === undefined) {
    return assertSharingLocation(db, job.id);
  }

  emitter.emitToUsers(await listParticipantIds(db, job.id), "location:update", {
    jobId,
    ...addTravelEstimate(position, distanceNm),
  });
}
