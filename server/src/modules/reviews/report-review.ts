import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { reviewReports } from "../../db/schema/reviews.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { findReview } from "../../views/reviews/list-reviews.ts";
import { canViewMechanic } from "../../views/reviews/public-profile.ts";

async function assertNotDecided(
  db: Database,
  jobId: string,
  reporterId: string,
): Promise<void> {
  const [report] = await db
    .select()
    .from(reviewReports)
    .where(
      and(
        eq(reviewReports.jobId, jobId),
        eq(reviewReports.reporterId, reporterId),
      ),
    );

  if (report?.resolvedAt) {
    throw createConflictError(
      "review_kept",
      "Dispatch has already read your report and kept this review",
      `the report of user ${reporterId} on the review of job ${jobId} is resolved`,
    );
  }
}

/** Anyone who can read a review can report it once. A repeat replaces the reason. */
export async function reportReview(
  context: ServerContext,
  reporter: Actor,
  jobId: string,
  reason: string,
): Promise<void> {
  const { mechanicId } = await getJobState(context.db, jobId);
  if (
    mechanicId === null ||
    !(await canViewMechanic(context.db, reporter, mechanicId))
  ) {
    throw createNotFoundError("Job");
  }

  await runInTransaction(context, async ({ db, now }) => {
    await lockActiveUser(db, reporter.id);
    await lockJob(db, jobId);
    if (!(await findReview(db, jobId))) {
      throw createNotFoundError("Review");
    }
    await assertNotDecided(db, jobId, reporter.id);

    await db
      .insert(reviewReports)
      .values({ jobId, reporterId: reporter.id, reason, createdAt: now })
      .onConflictDoUpdate({
        target: [reviewReports.jobId, reviewReports.reporterId],
        set: { reason },
      });
  });
}
