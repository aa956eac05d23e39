import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { purgeExpiredCredentials } from "./purge-expired-credentials.ts";

export const authTasks = [
  definePeriodicTask(
    "purge_expired_credentials",
    EVERY_MINUTE,
    purgeExpiredCredentials,
  ),
];
