import type { Actor } from "../../actor.ts";
import type { ConversationKey } from "../../db/schema/messages.ts";
import type { Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { createConflictError } from "../../errors.ts";
import { checkEligibility } from "../../services/jobs/check-eligibility.ts";

/** The assigned mechanic's conversation is the job's chat. Any other is open while its mechanic can take the job. */
export async function assertConversationWritable(
  { db, now }: Transaction,
  job: JobState,
  actor: Actor,
  { mechanicId }: ConversationKey,
): Promise<void> {
  if (mechanicId === job.mechanicId) {
    assertActionAllowed("send_message", job, actor, now);
    return;
  }

  assertActionAllowed("send_question", job, actor, now);
  if (!(await checkEligibility(db, job.id, mechanicId))) {
    throw createConflictError(
      "chat_read_only",
      actor.role === "mechanic"
        ? "This job is no longer available to you"
        : "This mechanic is no longer available for this job",
      `mechanic ${mechanicId} is not eligible for job ${job.id}`,
    );
  }
}
