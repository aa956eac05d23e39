import {
  definePeriodicTask,
  defineTask,
  EVERY_MINUTE,
} from "../../services/tasks/define-task.ts";
import { chargeDueJobs } from "./charge-due-jobs.ts";
import { reconcilePayments } from "./reconcile-payments.ts";
import { reconcileRefunds } from "./reconcile-refunds.ts";
import { sendPaymentReminders } from "./send-payment-reminders.ts";
import { sendReceipt } from "./send-receipt.ts";

export const paymentTasks = [
  defineTask("send_receipt", sendReceipt, { lane: "email" }),
  definePeriodicTask("reconcile_payments", EVERY_MINUTE, reconcilePayments),
  definePeriodicTask("reconcile_refunds", EVERY_MINUTE, reconcileRefunds),
  definePeriodicTask(
    "send_payment_reminders",
    EVERY_MINUTE,
    sendPaymentReminders,
  ),
  definePeriodicTask("charge_due_jobs", EVERY_MINUTE, chargeDueJobs),
];
