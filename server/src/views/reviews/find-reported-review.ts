import { and, eq, isNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { reviewReports } from "../../db/schema/reviews.ts";
import { users } from "../../db/schema/users.ts";
import { findReview } from "./list-reviews.ts";
import type { ReportedReview } from "./schemas.ts";

/** Null unless the job's review has an open report. For dispatchers only. */
export async function findReportedReview(
  db: Database,
  jobId: string,
): Promise<ReportedReview | null> {
  const reports = await db
    .select({
      reporterId: users.id,
      reporterName: users.displayName,
      reason: reviewReports.reason,
      createdAt: reviewReports.createdAt,
    })
    .from(reviewReports)
    .innerJoin(users, eq(users.id, reviewReports.reporterId))
    .where(
      and(eq(reviewReports.jobId, jobId), isNull(reviewReports.resolvedAt)),
    )
    .orderBy(reviewReports.createdAt);

  const review = reports.length === 0 ? undefined : await findReview(db, jobId);
  return review ? { ...review, reports } : null;
}
