import { and, eq, not, sql, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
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
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  hasActiveStatus,
  isAvailableToMechanic,
  isUnexpired,
} from "../../services/jobs/job-conditions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { createJobView } from "./create-job-view.ts";
import type { JobListQuery } from "./job-list-query.ts";
import type { Job } from "./job-schema.ts";
import {
  defineJobViewQuery,
  newestJobFirst,
  viewerIdPlaceholder,
  type JobViewQuery,
} from "./select-job-views.ts";

const isActive = sql`(${hasActiveStatus} and (${jobs.status} <> 'posted' or ${isUnexpired}))`;

export const isOwnedByViewer = eq(jobs.operatorId, viewerIdPlaceholder);
const isAssignedToViewer = and(
  eq(jobs.mechanicId, viewerIdPlaceholder),
  hasJobAccess(viewerIdPlaceholder),
);

/** `conditions` must select only jobs that the viewer may see. */
export function defineJobListQuery(
  statementName: string,
  conditions: (SQL | undefined)[],
): JobViewQuery {
  return defineJobViewQuery(
    statementName,
    and(...conditions, isBeforeCursor(jobs.createdAt, jobs.id)),
  );
}

/** A subquery for the ids of one page. It stops scanning its index as soon as the page is full. */
export function selectJobPageIds(condition: SQL | undefined): SQL {
  return sql`(
    select ${jobs.id} from ${jobs} where ${and(condition, isBeforeCursor(jobs.createdAt, jobs.id))}
    order by ${newestJobFirst} limit ${rowLimitPlaceholder}
  )`;
}

const operatorQueries = {
  active: defineJobListQuery("list_active_operator_jobs", [
    isOwnedByViewer,
    isActive,
  ]),
  past: defineJobListQuery("list_past_operator_jobs", [
    isOwnedByViewer,
    not(isActive),
  ]),
};

const mechanicQueries = {
  active: defineJobListQuery("list_active_mechanic_jobs", [
    isAssignedToViewer,
    isActive,
  ]),
  past: defineJobListQuery("list_past_mechanic_jobs", [
    isAssignedToViewer,
    not(isActive),
  ]),
};

// A plain join would read and sort every job within the radius.
const nearbyJobsQuery = defineJobViewQuery(
  "list_nearby_jobs",
  sql`${jobs.id} = any(array(
    select page.id from ${mechanicProfiles}, lateral ${selectJobPageIds(isAvailableToMechanic)} as page
    where ${mechanicProfiles.userId} = ${viewerIdPlaceholder}
  ))`,
);

/** Every property of `parameters` is also available to `query` as a placeholder. */
export async function fetchJobPage(
  { db, clock }: ServerContext,
  viewer: Actor,
  query: JobViewQuery,
  parameters: PageQuery & Record<string, unknown>,
): Promise<Page<Job>> {
  const now = clock.now();
  const rows = await query(db).execute({
    ...parameters,
    ...getPageParameters(parameters),
    viewerId: viewer.id,
    now,
  });

  const jobViews = rows.map((row) => createJobView(row, viewer, now));
  return createPage(jobViews, parameters.limit, getCreationCursor);
}

export function listOwnJobs(
  context: ServerContext,
  viewer: Actor,
  listQuery: JobListQuery,
): Promise<Page<Job>> {
  const queries =
    viewer.role === "operator" ? operatorQueries : mechanicQueries;
  return fetchJobPage(context, viewer, queries[listQuery.group], listQuery);
}

export function listNearbyJobs(
  context: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  return fetchJobPage(context, mechanic, nearbyJobsQuery, pageQuery);
}
