import { and, eq, ne } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { reviews } from "../../db/schema/reviews.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { lockAccountAsMember } from "../../services/accounts/lock-membership.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { recalculateLevel } from "../../services/mechanics/recalculate-level.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { createTeammateConflictError } from "../../services/teams/assert-no-teammate-event.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { createExcerpt } from "../../utils/format.ts";
import { findReview } from "../../views/reviews/list-reviews.ts";
import type { Review } from "../../views/reviews/schemas.ts";
import type { ReviewJobInput } from "./schemas.ts";

type NewReview = Review & { operatorId: string; mechanicId: string };

function getAssignedMechanicId(job: JobRow): string {
  if (job.mechanicId === null) {
    throw new Error(
      `job ${job.id} with status ${job.status} has no mechanicId`,
    );
  }

  return job.mechanicId;
}

async function assertNoTeammateReview(
  db: Database,
  operator: Actor,
  jobId: string,
): Promise<void> {
  const [teammate] = await db
    .select({ displayName: users.displayName })
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.operatorId))
    .where(and(eq(reviews.jobId, jobId), ne(users.id, operator.id)));

  if (teammate) {
    throw createTeammateConflictError(
      teammate.displayName,
      "reviewed this job",
    );
  }
}

function notifyReviewReceived(
  transaction: Transaction,
  job: JobRow,
  { operatorId, mechanicId, operatorName, stars, text }: NewReview,
): Promise<void> {
  return notifyUsers(transaction, [mechanicId], {
    type: "review",
    jobId: job.id,
    sourceUserId: operatorId,
    title: `${stars}-star review: ${formatJobLabel(job)}`,
    body:
      text === null
        ? `${operatorName} rated your work.`
        : `${operatorName}: ${createExcerpt(text)}`,
  });
}

export async function reviewJob(
  context: ServerContext,
  operator: Actor,
  jobId: string,
  input: ReviewJobInput,
): Promise<Review> {
  // A profile is locked before a job, so the mechanic is read first.
  const { mechanicId } = await getJobAsParty(context.db, jobId, operator);

  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const { displayName } = await lockActiveUser(db, operator.id);
    const { companyName } = await lockAccountAsMember(db, operator);
    if (mechanicId !== null) {
      await lockMechanicProfile(db, mechanicId);
    }
    const job = await lockJob(db, jobId);

    await assertNoTeammateReview(db, operator, jobId);
    const storedReview = await findReview(db, jobId);
    if (
      storedReview?.stars === input.stars &&
      storedReview.text === input.text
    ) {
      return storedReview;
    }
    assertActionAllowed("review", job, operator, now);

    const review = {
      ...input,
      jobId,
      operatorId: operator.id,
      operatorName: companyName ?? displayName,
      mechanicId: getAssignedMechanicId(job),
      createdAt: now,
    };
    await db.insert(reviews).values(review);
    await updateJob(transaction, job);
    await notifyReviewReceived(transaction, job, review);
    await recalculateLevel(transaction, review.mechanicId);
    return review;
  });
}
