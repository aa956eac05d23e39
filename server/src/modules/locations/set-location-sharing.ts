import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { createStatusConflictError } from "../../domain/jobs/lifecycle.ts";
import { lockJobAsParty } from "../../services/jobs/queries.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import {
  deleteJobLocation,
  isLocationShared,
} from "../../services/locations/queries.ts";
import { jobLocations } from "../../db/schema/locations.ts";

export async function setLocationSharing(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  isEnabled: boolean,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;

    const job = await lockJobAsParty(db, jobId, mechanic);
    if (isEnabled && job.status !== "en_route") {
      throw createStatusConflictError(
        job.status,
        `job ${jobId} has status ${job.status}, expected en_route`,
      );
    }

    if (isEnabled === (await isLocationShared(db, jobId))) {
      return;
    }

    if (isEnabled) {
      await db.insert(jobLocations).values({ jobId });
    } else {
      await deleteJobLocation(db, jobId);
    }
    await updateJob(transaction, job);
  });

  return getJob(context, mechanic, jobId);
}
