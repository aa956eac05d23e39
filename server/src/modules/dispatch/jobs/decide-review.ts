import { and, eq, isNull } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import { reviewReports, reviews } from "../../../db/schema/reviews.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../../errors.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { updateJob } from "../../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../../services/mechanics/lock-profile.ts";
import { recalculateLevel } from "../../../services/mechanics/recalculate-level.ts";
import { notifyUsers } from "../../../services/notifications/notify-users.ts";
import { getDispatchJob } from "../../../views/dispatch/jobs/get-dispatch-job.ts";
import type { DispatchJob } from "../../../views/dispatch/jobs/schemas.ts";
import { findReview } from "../../../views/reviews/list-reviews.ts";
import type { DecideReviewInput } from "./schemas.ts";

type ReviewRow = typeof reviews.$inferSelect;

/** Returns the reporters' ids. */
async function resolveReports(
  { db, now }: Transaction,
  jobId: string,
): Promise<string[]> {
  const reports = await db
    .update(reviewReports)
    .set({ resolvedAt: now })
    .where(
      and(eq(reviewReports.jobId, jobId), isNull(reviewReports.resolvedAt)),
    )
    .returning({ reporterId: reviewReports.reporterId });
  return reports.map((report) => report.reporterId);
}

/** With no report open, only a repeat of the earlier decision succeeds. */
async function assertSameDecision(
  { db }: Transaction,
  jobId: string,
  { decision }: DecideReviewInput,
): Promise<void> {
  const isRemoved = (await findReview(db, jobId)) === undefined;
  if (isRemoved !== (decision === "remove")) {
    throw createConflictError(
      "review_decided",
      isRemoved
        ? "This review has already been removed"
        : "This review has no open report",
      `the review of job ${jobId} has no open report`,
    );
  }
}

async function removeReview(
  transaction: Transaction,
  job: JobRow,
  review: ReviewRow,
): Promise<void> {
  await transaction.db
    .update(reviews)
    .set({ removedAt: transaction.now })
    .where(eq(reviews.jobId, job.id));
  await updateJob(transaction, job);
  await recalculateLevel(transaction, review.mechanicId);
}

/** The notice names no job, because a reporter need not be one of its parties. */
function notifyDecision(
  transaction: Transaction,
  review: ReviewRow,
  reporterIds: string[],
  { decision, reason }: DecideReviewInput,
): Promise<void> {
  const isRemoval = decision === "remove";
  const recipientIds = isRemoval
    ? [...reporterIds, review.operatorId, review.mechanicId]
    : reporterIds;

  return notifyUsers(transaction, recipientIds, {
    type: "review_decision",
    jobId: null,
    title: isRemoval
      ? `Dispatch removed a ${review.stars}-star review`
      : "The review you reported stays up",
    body: reason,
  });
}

export async function decideReview(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  input: DecideReviewInput,
): Promise<DispatchJob> {
  const [review] = await context.db
    .select()
    .from(reviews)
    .where(eq(reviews.jobId, jobId));
  if (!review) {
    throw createNotFoundError("Review");
  }

  await runInTransaction(context, async (transaction) => {
    await lockMechanicProfile(transaction.db, review.mechanicId);
    const job = await lockJob(transaction.db, jobId);

    const reporterIds = await resolveReports(transaction, jobId);
    if (reporterIds.length === 0) {
      return assertSameDecision(transaction, jobId, input);
    }

    if (input.decision === "remove") {
      await removeReview(transaction, job, review);
    }
    await notifyDecision(transaction, review, reporterIds, input);
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: input.decision === "remove" ? "remove_review" : "keep_review",
      jobId,
      reason: input.reason,
    });
  });

  return getDispatchJob(context, dispatcher, jobId);
}
