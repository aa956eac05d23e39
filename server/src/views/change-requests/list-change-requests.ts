import { and, desc, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  createPage,
  getCreationCursor,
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
import { changeRequests } from "../../db/schema/change-requests.ts";
import { getJobWithRates } from "../../services/pricing/get-job-with-rates.ts";
import { createChangeRequestView } from "./change-request-view.ts";
import type { ChangeRequest } from "./schemas.ts";

const changeRequestPageQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<PageParameters & { jobId: string }>) =>
    db
      .select()
      .from(changeRequests)
      .where(
        and(
          eq(changeRequests.jobId, placeholder("jobId")),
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
