import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { expireJobs } from "./expire-jobs.ts";

export const jobTasks = [
  definePeriodicTask("expire_jobs", EVERY_MINUTE, expireJobs),
];
