import { and, eq, not } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { Page, PageQuery } from "../../db/pagination.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { createTailNumberKey } from "../../db/tail-number-key.ts";
import { createNotFoundError } from "../../errors.ts";
import { isJobSuperseded } from "../../services/jobs/job-conditions.ts";
import { defineJobListQuery, fetchJobPage } from "../jobs/fetch-job-page.ts";
import type { Job } from "../jobs/job-schema.ts";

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

async function getTailNumber(
  db: Database,
  accountId: string,
  aircraftId: string,
): Promise<string> {
  const [row] = await db
    .select({ tailNumber: aircraft.tailNumber })
    .from(aircraft)
    .where(
      and(eq(aircraft.operatorId, accountId), eq(aircraft.id, aircraftId)),
    );
  if (!row) {
    throw createNotFoundError("Aircraft");
  }

  return row.tailNumber;
}

export async function listAircraftJobs(
  context: ServerContext,
  operator: Actor,
  aircraftId: string,
  pageQuery: PageQuery,
): Promise<Page<Job>> {
  const accountId = getAccountId(operator);
  const tailNumber = await getTailNumber(context.db, accountId, aircraftId);

  return fetchJobPage(context, operator, aircraftJobsQuery, pageQuery, {
    accountId,
    tailNumber,
  });
}
