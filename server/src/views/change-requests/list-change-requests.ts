import { and, desc, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Actor } from "../../actor.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createChangeRequestView } from "./change-request-view.ts";
import type { ChangeRequest } from "./schemas.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";

const changeRequestPageQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(changeRequests)
    .where(
      and(
        eq(changeRequests.jobId, sql.placeholder("jobId")),
        isBeforeCursor(changeRequests.createdAt, changeRequests.id),
      ),
    )
    .orderBy(desc(changeRequests.createdAt), desc(changeRequests.id))
    .limit(rowLimitPlaceholder)
    .prepare("list_change_requests"),
);

export async function listChangeRequests(
  { db }: ServerContext,
  viewer: Actor,
  jobId: string,
  pageQuery: PageQuery,
): Promise<Page<ChangeRequest>> {
  const jobWithRates = await getJobWithRates(db, jobId, viewer);
  const rows = await changeRequestPageQuery(db).execute({
    ...getPageParameters(pageQuery),
    jobId,
  });

  const views = rows.map((row) =>
    createChangeRequestView(row, jobWithRates, viewer.role),
  );
  return createPage(views, pageQuery.limit, getCreationCursor);
}
