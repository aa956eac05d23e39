import { defineTask } from "../../queue/define-task.ts";
import { sendJobAlerts } from "./send-job-alerts.ts";
import { sendMissedAlerts } from "./send-missed-alerts.ts";

export const alertTasks = [
  defineTask("send_job_alerts", sendJobAlerts),
  defineTask("send_missed_alerts", sendMissedAlerts),
];
