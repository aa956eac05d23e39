import type { UserRow } from "../../db/schema/users.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import type { NotificationContent } from "./notification-content.ts";

interface DeliveryPolicy {
  /** The user setting that turns off push and email for this type. Null when none does. */
  setting: Extract<
    keyof UserRow,
    "notifyJobUpdates" | "notifyMessages" | "notifyMoney"
  > | null;
  /** Set for an urgent type, which is emailed to a user whom push cannot reach. It starts the subject. */
  emailHeading?: string;
  /** Emails an urgent type even to a user whom push reaches. */
  isAlwaysEmailed?: boolean;
}

export const DELIVERY_POLICIES: Record<NotificationType, DeliveryPolicy> = {
  job_alert: { setting: null, emailHeading: "New job" },
  first_quote: { setting: "notifyJobUpdates", emailHeading: "Quote" },
  new_quote: { setting: "notifyJobUpdates" },
  quote_lost: { setting: "notifyJobUpdates" },
  quote_withdrawn: { setting: "notifyJobUpdates" },
  job_edited: { setting: "notifyJobUpdates" },
  job_matched: { setting: "notifyJobUpdates", emailHeading: "Matched" },
  job_status: { setting: "notifyJobUpdates" },
  job_cancelled: { setting: "notifyJobUpdates", emailHeading: "Cancelled" },
  job_expired: { setting: "notifyJobUpdates" },
  mechanic_unavailable: {
    setting: "notifyJobUpdates",
    emailHeading: "Mechanic unavailable",
  },
  mechanic_reinstated: { setting: "notifyJobUpdates" },
  job_replaced: {
    setting: "notifyJobUpdates",
    emailHeading: "Finding another mechanic",
  },
  arrival_changed: { setting: "notifyJobUpdates" },
  arrival_overdue: { setting: "notifyJobUpdates" },
  change_request: {
    setting: "notifyJobUpdates",
    emailHeading: "Change request",
  },
  change_decision: { setting: "notifyJobUpdates" },
  review: { setting: "notifyJobUpdates" },
  team_invitation: { setting: null },
  team_changed: { setting: null },
  message: { setting: "notifyMessages" },
  payment_reminder: { setting: "notifyMoney" },
  payment_failed: { setting: "notifyMoney" },
  charge_notice: { setting: "notifyMoney", emailHeading: "Your card on file" },
  charge_declined: { setting: "notifyMoney", emailHeading: "Payment" },
  job_paid: { setting: "notifyMoney" },
  refund: { setting: "notifyMoney" },
  payout: { setting: "notifyMoney" },
  level_change: { setting: "notifyMoney" },
  qualification_document: {
    setting: null,
    emailHeading: "Your qualifications",
  },
  verification_result: { setting: null, emailHeading: "Your Rampside account" },
  account_status: { setting: null, emailHeading: "Your Rampside account" },
  review_decision: { setting: "notifyJobUpdates" },
  job_attention: {
    setting: "notifyJobUpdates",
    emailHeading: "Needs attention",
    isAlwaysEmailed: true,
  },
  new_application: { setting: "notifyJobUpdates" },
  incident_report: {
    setting: "notifyJobUpdates",
    emailHeading: "Problem reported",
    isAlwaysEmailed: true,
  },
  incident_reply: { setting: "notifyJobUpdates" },
  incident_resolved: { setting: "notifyJobUpdates" },
};

/** These can name a job, but they concern a mechanic's own earnings or reports. */
export const TYPES_VISIBLE_WITHOUT_JOB_ACCESS: NotificationType[] = [
  "job_paid",
  "refund",
  "payout",
  "level_change",
  "incident_reply",
  "incident_resolved",
];

export function requiresJobAccess({
  type,
  jobId,
}: NotificationContent): boolean {
  return jobId !== null && !TYPES_VISIBLE_WITHOUT_JOB_ACCESS.includes(type);
}

/** False when the recipient has turned off push and email for `type`. */
export function isTypeEnabled(
  type: NotificationType,
  recipient: UserRow,
): boolean {
  const { setting } = DELIVERY_POLICIES[type];
  return setting === null || recipient[setting];
}

/** Where to email a notification that push cannot deliver. Null unless it is urgent and the recipient allows email. */
export function getFallbackAddress(
  type: NotificationType,
  recipient: UserRow,
): string | null {
  const isUrgent = DELIVERY_POLICIES[type].emailHeading !== undefined;
  return isUrgent && recipient.notifyByEmail ? recipient.email : null;
}
