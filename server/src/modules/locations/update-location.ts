import { and, eq, isNull, lte, or, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { calculateDistanceNm } from "../../db/geography.ts";
import type { Actor } from "../../actor.ts";
import { jobPosition } from "../../services/jobs/job-conditions.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { resolveRecordedAt } from "./resolve-recorded-at.ts";
import { addTravelEstimate } from "../../views/locations/location-view.ts";
import { isLocationShared } from "../../services/jobs/job-location.ts";
import type { LocationEvent, LocationPacket } from "./schemas.ts";
import { jobLocations } from "../../db/schema/locations.ts";

// The row exists only while sharing is on, so this needs no status check and no job lock.
const updatePositionQuery = definePreparedQuery((db) => {
  const recordedAt = sql`${sql.placeholder("recordedAt")}`;

  return db
    .update(jobLocations)
    .set({
      lat: sql`${sql.placeholder("lat")}`,
      lng: sql`${sql.placeholder("lng")}`,
      recordedAt,
    })
    .from(jobs)
    .where(
      and(
        eq(jobLocations.jobId, sql.placeholder("jobId")),
        eq(jobs.id, jobLocations.jobId),
        eq(jobs.mechanicId, sql.placeholder("mechanicId")),
        hasJobAccess(jobs.mechanicId),
        or(
          isNull(jobLocations.recordedAt),
          lte(jobLocations.recordedAt, recordedAt),
        ),
      ),
    )
    .returning({
      operatorId: jobs.operatorId,
      distanceNm: calculateDistanceNm(jobLocations, jobPosition),
    })
    .prepare("update_position");
});

function assertSharingLocation(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    await lockJobAsParty(db, jobId, mechanic);

    if (!(await isLocationShared(db, jobId))) {
      throw createConflictError(
        "location_sharing_off",
        "Location sharing is off for this job",
        `job ${jobId} received a position while sharing is disabled`,
      );
    }
  });
}

/** A position that is older than the stored one is accepted and discarded. */
export async function updateLocation(
  context: ServerContext,
  mechanic: Actor,
  { jobId, lat, lng, recordedAt }: LocationPacket,
): Promise<void> {
  const position = {
    lat,
    lng,
    recordedAt: resolveRecordedAt(recordedAt, context.clock.now()),
  };

  const [row] = await updatePositionQuery(context.db).execute({
    ...position,
    jobId,
    mechanicId: mechanic.id,
  });
  if (!row) {
    await assertSharingLocation(context, mechanic, jobId);
    return;
  }

  const event: LocationEvent = {
    jobId,
    ...addTravelEstimate(position, row.distanceNm),
  };
  context.emitter.emitToUsers(
    [row.operatorId, mechanic.id],
    "location:update",
    event,
  );
}
