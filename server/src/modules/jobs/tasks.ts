import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { expireJobs } from "./expire-jobs.ts";
import { promptOverdueArrivals } from "./prompt-overdue-arrivals.ts";

export const jobTasks = [
  definePeriodicTask("expire_jobs", EVERY_MINUTE, expireJobs),
  definePeriodicTask(
    "prompt_overdue_arrivals",
    EVERY_MINUTE,
    promptOverdueArrivals,
  ),
];
