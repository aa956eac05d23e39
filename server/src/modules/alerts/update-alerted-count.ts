import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { jobs } from "../../db/schema/jobs.ts";
import {
  jobChangeSelection,
  publishJobChange,
} from "../../services/jobs/publish-job-change.ts";
import { notifications } from "../../db/schema/notifications.ts";

const jobIdPlaceholder = sql.placeholder("jobId");

const updateCountQuery = definePreparedQuery((db) =>
  db
    .update(jobs)
    .set({
      version: sql`${jobs.version} + 1`,
      // A concurrent update can have counted more recently than this statement's snapshot.
      alertedMechanicCount: sql`greatest(${jobs.alertedMechanicCount}, (
        select count(distinct ${notifications.userId}) from ${notifications}
        where ${notifications.jobId} = ${jobIdPlaceholder} and ${notifications.type} = 'job_alert'
      ))`,
    })
    .where(eq(jobs.id, jobIdPlaceholder))
    .returning(jobChangeSelection)
    .prepare("update_alerted_mechanic_count"),
);

/** Call it after the alerts are committed, so that the last of several concurrent calls counts them all. */
export async function updateAlertedCount(
  { db, emitter, clock }: ServerContext,
  jobId: string,
): Promise<void> {
  const rows = await updateCountQuery(db).execute({
    jobId,
    includeCandidates: false,
  });
  publishJobChange(emitter.emitToUsers, getFirstRow(rows), clock.now());
}
