import { defineTask } from "../../queue/define-task.ts";
import { sendJobAlerts } from "./send-job-alerts.ts";

export const alertTasks = [defineTask("send_job_alerts", sendJobAlerts)];
