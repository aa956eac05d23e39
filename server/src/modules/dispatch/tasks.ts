import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { sendAttentionNotices } from "./jobs/send-attention-notices.ts";

export const dispatchTasks = [
  definePeriodicTask(
    "send_attention_notices",
    EVERY_MINUTE,
    sendAttentionNotices,
  ),
];
