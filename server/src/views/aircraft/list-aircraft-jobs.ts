import { and, eq, not } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { createTailNumberKey } from "../../db/tail-number-key.ts";
import { isJobSuperseded } from "../../services/jobs/job-conditions.ts";
import { defineJobListQuery, fetchJobPage } from "../jobs/fetch-job-page.ts";
import type { Job } from "../jobs/job-schema.ts";
import { getAircraft } from "./get-aircraft.ts";

const aircraftJobsQuery = defineJobListQuery<{
  accountId: string;
  tailNumber: string;
}>("list_aircraft_jobs", (placeholder) =>
  and(
    eq(jobs.operatorId, placeholder("accountId")),
    eq(jobs.aircraftKey, createTailNumberKey(placeholder("tailNumber"))),
    not(isJobSuperseded),
  ),
);

export async function listAircraftJobs(
  context: ServerContext,
  operator: Actor,
  aircraftId: string,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  const accountId = getAccountId(operator);
  const { tailNumber } = await getAircraft(context.db, accountId, aircraftId);

  return fetchJobPage(context, operator, aircraftJobsQuery, pageQuery, {
    accountId,
    tailNumber,
  });
}
