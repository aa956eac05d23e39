import { defineTask } from "../../services/tasks/define-task.ts";
import { sendJobAlerts } from "./send-job-alerts.ts";
import { sendMissedAlerts } from "./send-missed-alerts.ts";
import { updateAlertedCount } from "./update-alerted-count.ts";

export const alertTasks = [
  defineTask("send_job_alerts", sendJobAlerts),
  defineTask("send_missed_alerts", sendMissedAlerts),
  defineTask("update_alerted_count", (context, { jobId }) =>
    updateAlertedCount(context, jobId),
  ),
];
