import { and, desc, eq, isNull, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { users } from "../../db/schema/users.ts";
import type { Review } from "./schemas.ts";
import { reviews } from "../../db/schema/reviews.ts";

const companyNameQuery = sql`select ${operatorAccounts.companyName} from ${jobs} join ${operatorAccounts} on ${operatorAccounts.id} = ${jobs.operatorId} where ${jobs.id} = ${reviews.jobId}`;

const reviewSelection = {
  jobId: reviews.jobId,
  operatorName: sql<string>`coalesce((${companyNameQuery}), ${users.displayName})`,
  stars: reviews.stars,
  text: reviews.text,
  createdAt: reviews.createdAt,
};

const reviewPageQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ mechanicId: string } & PageParameters>,
  ) =>
    db
      .select(reviewSelection)
      .from(reviews)
      .innerJoin(users, eq(users.id, reviews.operatorId))
      .where(
        and(
          eq(reviews.mechanicId, placeholder("mechanicId")),
          isNull(reviews.removedAt),
          isBeforeCursor(reviews.createdAt, reviews.jobId),
        ),
      )
      .orderBy(desc(reviews.createdAt), desc(reviews.jobId))
      .limit(rowLimitPlaceholder)
      .prepare("list_mechanic_reviews"),
);

/** Undefined also for a review that a dispatcher removed. */
export async function findReview(
  db: Database,
  jobId: string,
): Promise<Review | undefined> {
  const [review] = await db
    .select(reviewSelection)
    .from(reviews)
    .innerJoin(users, eq(users.id, reviews.operatorId))
    .where(and(eq(reviews.jobId, jobId), isNull(reviews.removedAt)));
  return review;
}

export async function fetchReviewPage(
  db: Database,
  mechanicId: string,
  pageQuery: PageQuery,
): Promise<Page<Review>> {
  const rows = await reviewPageQuery(db).execute({
    ...getPageParameters(pageQuery),
    mechanicId,
  });

  return createPage(rows, pageQuery.limit, (review) => ({
    timestamp: review.createdAt,
    id: review.jobId,
  }));
}
