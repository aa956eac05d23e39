import type { Database } from "../../db/database.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { enqueueTasks } from "../tasks/enqueue-tasks.ts";

const ALERT_TASK_PRIORITY = -1;

export function enqueueAlertRound(
  db: Database,
  { id, alertRound }: Pick<JobRow, "id" | "alertRound">,
): Promise<void> {
  return enqueueTasks(db, "send_job_alerts", [{ jobId: id, alertRound }], {
    priority: ALERT_TASK_PRIORITY,
  });
}
