import { eq, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createEnqueueExpression } from "../../queue/enqueue-tasks.ts";
import { jobs } from "../../db/schema/jobs.ts";

const ALERT_TASK_PRIORITY = -1;

/** Enqueues the current alert round of each `jobs` row that its statement returns. */
export const enqueueAlertRoundExpression = createEnqueueExpression(
  "send_job_alerts",
  sql`json_build_object('jobId', ${jobs.id}, 'alertRound', ${jobs.alertRound})`,
  { priority: ALERT_TASK_PRIORITY },
);

const enqueueAlertRoundQuery = definePreparedQuery((db) =>
  db
    .select({ taskId: enqueueAlertRoundExpression })
    .from(jobs)
    .where(eq(jobs.id, sql.placeholder("jobId")))
    .prepare("enqueue_alert_round"),
);

export async function enqueueAlertRound(
  db: Database,
  jobId: string,
): Promise<void> {
  await enqueueAlertRoundQuery(db).execute({ jobId });
}
