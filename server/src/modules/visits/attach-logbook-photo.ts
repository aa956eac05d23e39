import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function attachLogbookPhoto(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  photoKey: string,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await lockJobAsParty(db, jobId, mechanic);
    const isRepeatedRequest = job.logbookPhotoKey === photoKey;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed("attach_logbook_photo", job, mechanic, now);

    await attachPhotos(db, {
      uploaderId: mechanic.id,
      photoKeys: [photoKey],
      purpose: "work",
      field: "photoKey",
    });
    await updateJob(transaction, job, { logbookPhotoKey: photoKey });
    await recordJobEvent(transaction, jobId, {
      type: "logbook_photo_added",
      actorId: mechanic.id,
    });
  });

  return getJob(context, mechanic, jobId);
}
