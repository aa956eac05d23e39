import { sql } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { isAvailableToMechanic } from "../../services/jobs/job-conditions.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  selectJobPageIds,
} from "./fetch-job-page.ts";
import type { Job } from "./job-schema.ts";

// A plain join would read and sort every job within the radius.
const nearbyJobsQuery = defineJobListQuery(
  "list_nearby_jobs",
  (placeholder) => sql`${jobs.id} = any(array(
    select page.id from ${mechanicProfiles}, lateral ${selectJobPageIds(isAvailableToMechanic(placeholder("now")))} as page
    where ${mechanicProfiles.userId} = ${placeholder("viewerId")}
  ))`,
);

export function listNearbyJobs(
  context: ServerContext,
  mechanic: Actor,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  return fetchJobPage(context, mechanic, nearbyJobsQuery, pageQuery, {});
}
