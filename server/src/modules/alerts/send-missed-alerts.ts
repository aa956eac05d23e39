import { and, eq, getTableColumns, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { TaskPayloads } from "../../queue/task-payloads.ts";
import { isAvailableToMechanic } from "../jobs/queries.ts";
import { jobs } from "../jobs/tables.ts";
import { mechanicProfiles } from "../mechanics/tables.ts";
import { notifications } from "../notifications/tables.ts";
import { alertMechanics } from "./alert-mechanics.ts";

const hasNoAlertInCurrentRound = sql`not exists (
  select from ${notifications}
  where ${notifications.type} = 'job_alert' and ${notifications.jobId} = ${jobs.id}
    and ${notifications.userId} = ${mechanicProfiles.userId} and ${notifications.alertRound} = ${jobs.alertRound}
)`;

const missedJobsQuery = definePreparedQuery((db) =>
  db
    .select(getTableColumns(jobs))
    .from(mechanicProfiles)
    .innerJoin(jobs, isAvailableToMechanic)
    .where(
      and(
        eq(mechanicProfiles.userId, sql.placeholder("mechanicId")),
        mechanicProfiles.onDuty,
        hasNoAlertInCurrentRound,
      ),
    )
    .orderBy(jobs.createdAt)
    .prepare("find_missed_jobs"),
);

/** Alerts a mechanic who has come on duty to the posted jobs whose current round did not reach them. */
export async function sendMissedAlerts(
  context: ServerContext,
  { mechanicId }: TaskPayloads["send_missed_alerts"],
): Promise<void> {
  const missedJobs = await missedJobsQuery(context.db).execute({
    mechanicId,
    now: context.clock.now(),
  });

  for (const job of missedJobs) {
    await alertMechanics(context, job, [mechanicId]);
  }
}
