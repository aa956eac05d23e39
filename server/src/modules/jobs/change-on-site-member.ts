import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { lockAccountAsMember } from "../../services/accounts/lock-membership.ts";
import { recordJobEvent } from "../../services/job-events/record-job-event.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { assertOnSiteMember } from "../../services/teams/assert-on-site-member.ts";
import { notifyOnSiteMember } from "../../services/jobs/notify-teammates.ts";
import { getJob } from "../../views/jobs/get-job.ts";
import type { Job } from "../../views/jobs/job-schema.ts";

export async function changeOnSiteMember(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  onSiteUserId: string,
): Promise<Job> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockAccountAsMember(db, operator);
    const job = await lockJobAsParty(db, jobId, operator);
    const isRepeatedRequest = job.onSiteUserId === onSiteUserId;
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed("change_on_site_member", job, operator, now);
    await assertOnSiteMember(db, job.operatorId, onSiteUserId);

    // A number that was typed for this job reached the previous person.
    const updatedJob = await updateJob(transaction, job, {
      onSiteUserId,
      contactPhone: null,
    });
    await recordJobEvent(transaction, job.id, {
      type: "contact_changed",
      actorId: operator.id,
    });
    await notifyOnSiteMember(transaction, operator, updatedJob);
  });

  return getJob(context, operator, jobId);
}
