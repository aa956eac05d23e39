import { and, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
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
  type PreparedQuery,
} from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { createJobView } from "./create-job-view.ts";
import type { Job } from "./job-schema.ts";
import {
  getViewerParameters,
  newestJobFirst,
  prepareJobViewQuery,
  type JobViewParameters,
  type JobViewRow,
} from "./select-job-views.ts";

/** `fetchJobPage` supplies these to every list. */
type JobListParameters = JobViewParameters & PageParameters & { now: Date };

type PreparedJobList<Filter> = (
  db: Database,
) => PreparedQuery<JobListParameters & Filter, JobViewRow[]>;

/** `Filter` is the list's own parameters. `createCondition` must select only jobs that the viewer may see. */
export function defineJobListQuery<
  Filter extends Record<string, unknown> = Record<never, never>,
>(
  statementName: string,
  createCondition: (
    placeholder: PlaceholderFactory<JobListParameters & Filter>,
  ) => SQL | undefined,
): PreparedJobList<Filter> {
  return definePreparedQuery(
    (db, placeholder: PlaceholderFactory<JobListParameters & Filter>) =>
      prepareJobViewQuery(
        db,
        statementName,
        and(
          createCondition(placeholder),
          isBeforeCursor(jobs.createdAt, jobs.id),
        ),
      ),
  );
}

/** A subquery for the ids of one page. It stops scanning its index as soon as the page is full. */
export function selectJobPageIds(condition: SQL | undefined): SQL {
  return sql`(
    select ${jobs.id} from ${jobs} where ${and(condition, isBeforeCursor(jobs.createdAt, jobs.id))}
    order by ${newestJobFirst} limit ${rowLimitPlaceholder}
  )`;
}

export async function fetchJobPage<Filter>(
  { db, clock }: ServerContext,
  viewer: Actor,
  query: PreparedJobList<Filter>,
  pageQuery: PageQuery,
  filter: NoInfer<Filter>,
): Promise<Page<Job>> {
  const now = clock.now();
  const rows = await query(db).execute({
    ...filter,
    ...getPageParameters(pageQuery),
    ...getViewerParameters(viewer),
    now,
  });

  const jobViews = rows.map((row) => createJobView(row, viewer, now));
  return createPage(jobViews, pageQuery.limit, getCreationCursor);
}
