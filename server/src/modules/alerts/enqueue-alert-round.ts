import type { Database } from "../../db/database.ts";
import { enqueueTasks } from "../../queue/enqueue-tasks.ts";
import type { JobRow } from "../jobs/tables.ts";

const ALERT_TASK_PRIORITY = -1;

export async function enqueueAlertRound(
  db: Database,
  job: Pick<JobRow, "id" | "alertRound">,
): Promise<void> {
  await enqueueTasks(
    db,
    "send_job_alerts",
    [{ jobId: job.id, alertRound: job.alertRound }],
    { priority: ALERT_TASK_PRIORITY },
  );
}
