import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { reconcilePayouts } from "./reconcile-payouts.ts";
import { sendDuePayouts } from "./send-due-payouts.ts";

export const payoutTasks = [
  definePeriodicTask("send_due_payouts", EVERY_MINUTE, sendDuePayouts),
  definePeriodicTask("reconcile_payouts", EVERY_MINUTE, reconcilePayouts),
];
