/** Stands in for the sample mechanic's phone, so that her job has a live position. */
import { and, eq, notExists } from "drizzle-orm";
import type { Actor } from "../src/actor.ts";
import type { ServerContext } from "../src/context.ts";
import { knownDevices } from "../src/db/schema/auth.ts";
import { jobs, type JobRow } from "../src/db/schema/jobs.ts";
import { jobLocations } from "../src/db/schema/locations.ts";
import { users } from "../src/db/schema/users.ts";
import { runInTransaction } from "../src/db/transaction.ts";
import { updateLocation } from "../src/modules/locations/update-location.ts";
import { lockJobAsParty } from "../src/services/jobs/lock-job.ts";
import { updateJob } from "../src/services/jobs/update-job.ts";
import { addMilliseconds, MINUTE_MS, SECOND_MS } from "../src/utils/time.ts";
import { TEST_ACCOUNTS } from "./seed/accounts.ts";

const POSITION_INTERVAL_MS = 5 * SECOND_MS;

/** KAPA, her base. */
const ORIGIN = { lat: 39.5701, lng: -104.8493 };
/** KDEN, where the aircraft is. */
const DESTINATION = { lat: 39.8617, lng: -104.6731 };
/** The server's estimate for that distance, so that her drive time agrees with her promised arrival. */
const DRIVE_DURATION_MS = 33 * MINUTE_MS;
const MIN_REMAINING_MS = 3 * MINUTE_MS;

/** Returns undefined once the job is past en_route or a device has signed in as her. */
async function findDrive({
  db,
}: ServerContext): Promise<{ job: JobRow; mechanic: Actor } | undefined> {
  const [row] = await db
    .select({ job: jobs, mechanicId: users.id })
    .from(jobLocations)
    .innerJoin(jobs, eq(jobs.id, jobLocations.jobId))
    .innerJoin(users, eq(users.id, jobs.mechanicId))
    .where(
      and(
        eq(users.email, TEST_ACCOUNTS.certifiedMechanic.email),
        notExists(
          db
            .select()
            .from(knownDevices)
            .where(eq(knownDevices.userId, users.id)),
        ),
      ),
    );

  return (
    row && {
      job: row.job,
      mechanic: {
        id: row.mechanicId,
        role: "mechanic",
        accountId: null,
        teamRole: null,
      },
    }
  );
}

/** Writes the arrival directly, because `changeArrival` would notify the operator on every trip. */
async function restartDrive(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const job = await lockJobAsParty(transaction.db, jobId, mechanic);
    const etaAt = addMilliseconds(transaction.now, DRIVE_DURATION_MS);

    await updateJob(transaction, job, {
      enRouteAt: transaction.now,
      etaAt,
      firstEtaAt: etaAt,
      arrivalPromptedAt: null,
    });
  });
}

function calculatePosition(remainingMs: number): typeof ORIGIN {
  const remainingFraction = remainingMs / DRIVE_DURATION_MS;

  return {
    lat: DESTINATION.lat + (ORIGIN.lat - DESTINATION.lat) * remainingFraction,
    lng: DESTINATION.lng + (ORIGIN.lng - DESTINATION.lng) * remainingFraction,
  };
}

/** Sends the position from which she arrives as promised. Just short of the airport, the drive starts again. */
export async function advanceSampleDrive(
  context: ServerContext,
): Promise<void> {
  const drive = await findDrive(context);
  if (!drive?.job.etaAt) {
    return;
  }

  const { job, mechanic } = drive;
  let remainingMs = drive.job.etaAt.getTime() - context.clock.now().getTime();
  if (remainingMs < MIN_REMAINING_MS) {
    await restartDrive(context, mechanic, job.id);
    remainingMs = DRIVE_DURATION_MS;
  }

  await updateLocation(context, mechanic, {
    jobId: job.id,
    ...calculatePosition(remainingMs),
  });
}

/** Resolves to a function that stops the drive. */
export async function startSampleDrive(
  context: ServerContext,
): Promise<() => void> {
  await advanceSampleDrive(context);

  const timer = setInterval(() => {
    advanceSampleDrive(context).catch((error: unknown) =>
      context.logger.warn({ err: error }, "advanceSampleDrive failed"),
    );
  }, POSITION_INTERVAL_MS);

  return () => clearInterval(timer);
}
