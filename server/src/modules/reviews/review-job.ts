import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { createExcerpt } from "../../utils/format.ts";
import type { Actor } from "../../actor.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { recalculateLevel } from "../../services/mechanics/recalculate-level.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { findReview } from "../../views/reviews/list-reviews.ts";
import type { Review, ReviewJobInput } from "../../views/reviews/schemas.ts";
import { reviews } from "../../db/schema/reviews.ts";

/** Needs no lock, since neither the status nor the mechanic of a paid job can change. */
function getReviewableMechanicId(job: JobRow, operator: Actor): string {
  if (job.operatorId !== operator.id) {
    throw createNotFoundError("Job");
  }

  if (job.status !== "paid" || job.mechanicId === null) {
    throw createConflictError(
      "job_not_paid",
      "You can review a job once it is paid",
      `job ${job.id} has status ${job.status}, expected paid`,
    );
  }

  return job.mechanicId;
}

function assertSameReview(review: Review, input: ReviewJobInput): void {
  if (review.stars !== input.stars || review.text !== input.text) {
    throw createConflictError(
      "already_reviewed",
      "You have already reviewed this job",
      `job ${review.jobId} has a different review`,
    );
  }
}

export async function reviewJob(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  input: ReviewJobInput,
): Promise<Review> {
  const mechanicId = getReviewableMechanicId(
    await getJobState(context.db, jobId),
    operator,
  );

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { displayName: operatorName } = await lockActiveUser(db, operator.id);
    await lockMechanicProfile(db, mechanicId);
    const job = await lockJob(db, jobId);

    const existingReview = await findReview(db, jobId);
    if (existingReview) {
      assertSameReview(existingReview, input);
      return existingReview;
    }

    const review = { ...input, jobId, createdAt: now };
    await db
      .insert(reviews)
      .values({ ...review, operatorId: operator.id, mechanicId });
    await updateJob(transaction, job);

    await notifyUsers(transaction, [mechanicId], {
      type: "review",
      jobId,
      sourceUserId: operator.id,
      title: `${input.stars}-star review: ${formatJobLabel(job)}`,
      body:
        input.text === null
          ? `${operatorName} rated your work.`
          : `${operatorName}: ${createExcerpt(input.text)}`,
    });
    await recalculateLevel(transaction, mechanicId);

    return { ...review, operatorName };
  });
}
