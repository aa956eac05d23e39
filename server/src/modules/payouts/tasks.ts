import {
  definePeriodicTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { checkPendingAccounts } from "./check-pending-accounts.ts";
import { recordReturnedPayouts } from "./record-returned-payouts.ts";
import { reconcilePayouts } from "./reconcile-payouts.ts";
import { sendDuePayouts } from "./send-due-payouts.ts";

export const payoutTasks = [
  definePeriodicTask("send_due_payouts", EVERY_MINUTE, sendDuePayouts),
  definePeriodicTask("reconcile_payouts", EVERY_MINUTE, reconcilePayouts),
  definePeriodicTask(
    "record_returned_payouts",
    EVERY_MINUTE,
    recordReturnedPayouts,
  ),
  definePeriodicTask(
    "check_pending_accounts",
    EVERY_MINUTE,
    checkPendingAccounts,
  ),
];
