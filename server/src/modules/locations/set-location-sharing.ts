import type { ServerContext } from "../../context.ts";
import { jobLocations } from "../../db/schema/locations.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import type { Actor } from "../../actor.ts";
import {
  deleteJobLocation,
  isLocationShared,
} from "../../services/jobs/job-location.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function setLocationSharing(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  isEnabled: boolean,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;

    const job = await lockJobAsParty(db, jobId, mechanic);
    if (isEnabled) {
      assertActionAllowed("share_location", job, mechanic, transaction.now);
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
