import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import type { Actor } from "../../actor.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { Job } from "../../views/jobs/job-schema.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  isOwnedByViewer,
} from "../../views/jobs/list-jobs.ts";
import { getAircraft } from "../../services/aircraft/queries.ts";

const aircraftJobsQuery = defineJobListQuery("list_aircraft_jobs", [
  isOwnedByViewer,
  eq(jobs.tailNumber, sql.placeholder("tailNumber")),
]);

export async function listAircraftJobs(
  context: ServerContext,
  operator: Actor,
  aircraftId: string,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  const { tailNumber } = await getAircraft(context.db, operator.id, aircraftId);

  return fetchJobPage(context, operator, aircraftJobsQuery, {
    ...pageQuery,
    tailNumber,
  });
}
