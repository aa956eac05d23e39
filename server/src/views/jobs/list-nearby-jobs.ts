import { and, sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  isEligibleForJob,
  isInvitedToJob,
  isJobInLatitudeBand,
  isJobPosted,
} from "../../services/jobs/job-conditions.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  selectJobPageIds,
} from "./fetch-job-page.ts";
import type { Job } from "./job-schema.ts";

// A plain join, or one page for both conditions, would read and sort every job within the radius.
const nearbyJobsQuery = defineJobListQuery(
  "list_nearby_jobs",
  (placeholder) => {
    const isAvailable = and(isJobPosted(placeholder("now")), isEligibleForJob);

    return sql`${jobs.id} = any(array(
    select page.id from ${mechanicProfiles}, lateral (
      ${selectJobPageIds(and(isJobInLatitudeBand, isAvailable))}
      union all ${selectJobPageIds(and(isInvitedToJob, isAvailable))}
    ) as page
    where ${mechanicProfiles.userId} = ${placeholder("viewerId")}
  ))`;
  },
);

export function listNearbyJobs(
  context: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  return fetchJobPage(context, mechanic, nearbyJobsQuery, pageQuery, {});
}
