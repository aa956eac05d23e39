import { eq, sql } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { Job } from "../jobs/job-schema.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  isOwnedByViewer,
} from "../jobs/list-jobs.ts";
import { getAircraft } from "./get-aircraft.ts";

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
  const { tailNumber } = await getAircraft(
    context.db,
    getAccountId(operator),
    aircraftId,
  );

  return fetchJobPage(context, operator, aircraftJobsQuery, {
    ...pageQuery,
    tailNumber,
  });
}
