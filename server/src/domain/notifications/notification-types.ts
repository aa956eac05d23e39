import type { UserRow } from "../../db/schema/users.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";

interface DeliveryPolicy {
  /** The user setting that turns off push and email for this type. Null when none does. */
  setting: Extract<
    keyof UserRow,
    "notifyJobUpdates" | "notifyMessages" | "notifyMoney"
  > | null;
  /** An urgent notification is emailed to a user whom push cannot reach. */
  isUrgent: boolean;
}

export const DELIVERY_POLICIES: Record<NotificationType, DeliveryPolicy> = {
  job_alert: { setting: null, isUrgent: true },
  first_quote: { setting: "notifyJobUpdates", isUrgent: true },
  new_quote: { setting: "notifyJobUpdates", isUrgent: false },
  quote_lost: { setting: "notifyJobUpdates", isUrgent: false },
  job_matched: { setting: "notifyJobUpdates", isUrgent: true },
  job_status: { setting: "notifyJobUpdates", isUrgent: false },
  job_cancelled: { setting: "notifyJobUpdates", isUrgent: true },
  job_expired: { setting: "notifyJobUpdates", isUrgent: false },
  change_request: { setting: "notifyJobUpdates", isUrgent: true },
  change_decision: { setting: "notifyJobUpdates", isUrgent: false },
  review: { setting: "notifyJobUpdates", isUrgent: false },
  message: { setting: "notifyMessages", isUrgent: false },
  payment_reminder: { setting: "notifyMoney", isUrgent: false },
  payment_failed: { setting: "notifyMoney", isUrgent: false },
  job_paid: { setting: "notifyMoney", isUrgent: false },
  refund: { setting: "notifyMoney", isUrgent: false },
  payout: { setting: "notifyMoney", isUrgent: false },
  level_change: { setting: "notifyMoney", isUrgent: false },
  verification_result: { setting: null, isUrgent: true },
  new_application: { setting: "notifyJobUpdates", isUrgent: false },
  incident_report: { setting: "notifyJobUpdates", isUrgent: false },
  incident_resolved: { setting: "notifyJobUpdates", isUrgent: false },
};

/** These can name a job, but they concern a mechanic's own earnings or reports. */
export const TYPES_VISIBLE_WITHOUT_JOB_ACCESS: NotificationType[] = [
  "job_paid",
  "refund",
  "payout",
  "level_change",
  "incident_resolved",
];
