import type { UserRow } from "../../db/schema/users.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import type { AppScreen } from "../links/app-links.ts";
import type { NotificationContent } from "./notification-content.ts";

export interface EmailPolicy {
  /**
   * "urgent": at once, if no push reaches the user.
   * "delayed": after `EMAIL_DELAY_MS`, if no push reached the user and it is still unread.
   * "always": at once, even if a push reaches the user.
   */
  timing: "urgent" | "delayed" | "always";
  screen: AppScreen;
  /** Completes "Open the Rampside app to …". */
  action: string;
  /** Precedes the job's label. Without it the subject is the title, which must then hold no free text. */
  subjectPrefix?: string;
  /** For a type that is mostly news: only a notification with `isActionRequired` is emailed. */
  requiresFlag?: boolean;
}

interface DeliveryPolicy {
  /** The user setting that turns off push and email for this type. Null when none does. */
  setting: Extract<
    keyof UserRow,
    "notifyJobUpdates" | "notifyMessages" | "notifyMoney"
  > | null;
  /** Null for a type that asks nothing of its reader. */
  email: EmailPolicy | null;
}

export const DELIVERY_POLICIES: Record<NotificationType, DeliveryPolicy> = {
  job_alert: {
    setting: null,
    email: { timing: "urgent", screen: "job", action: "see the job" },
  },
  first_quote: {
    setting: "notifyJobUpdates",
    email: {
      timing: "urgent",
      screen: "job",
      action: "see the quote",
      subjectPrefix: "Quote",
    },
  },
  new_quote: {
    setting: "notifyJobUpdates",
    email: { timing: "delayed", screen: "job", action: "see the quote" },
  },
  quote_lost: { setting: "notifyJobUpdates", email: null },
  quote_withdrawn: { setting: "notifyJobUpdates", email: null },
  job_edited: {
    setting: "notifyJobUpdates",
    email: { timing: "delayed", screen: "job", action: "check your quote" },
  },
  job_matched: {
    setting: "notifyJobUpdates",
    email: {
      timing: "urgent",
      screen: "job",
      action: "see the job",
      subjectPrefix: "Matched",
    },
  },
  job_status: {
    setting: "notifyJobUpdates",
    email: {
      timing: "delayed",
      screen: "job",
      action: "see the job",
      requiresFlag: true,
    },
  },
  job_cancelled: {
    setting: "notifyJobUpdates",
    email: {
      timing: "urgent",
      screen: "job",
      action: "see the job",
      subjectPrefix: "Cancelled",
    },
  },
  job_expired: {
    setting: "notifyJobUpdates",
    email: { timing: "delayed", screen: "job", action: "repost the job" },
  },
  mechanic_unavailable: {
    setting: "notifyJobUpdates",
    email: { timing: "urgent", screen: "job", action: "find another mechanic" },
  },
  mechanic_reinstated: {
    setting: "notifyJobUpdates",
    email: {
      timing: "delayed",
      screen: "job",
      action: "see the job",
      requiresFlag: true,
    },
  },
  job_replaced: {
    setting: "notifyJobUpdates",
    email: { timing: "urgent", screen: "job", action: "follow the search" },
  },
  arrival_changed: { setting: "notifyJobUpdates", email: null },
  arrival_overdue: {
    setting: "notifyJobUpdates",
    email: { timing: "urgent", screen: "job", action: "update your arrival" },
  },
  change_request: {
    setting: "notifyJobUpdates",
    email: { timing: "urgent", screen: "changes", action: "review the change" },
  },
  change_decision: {
    setting: "notifyJobUpdates",
    email: {
      timing: "delayed",
      screen: "changes",
      action: "see the decision",
      requiresFlag: true,
    },
  },
  review: { setting: "notifyJobUpdates", email: null },
  // An invitation has an email of its own, since its address may have no account.
  team_invitation: { setting: null, email: null },
  team_changed: {
    setting: null,
    email: {
      timing: "delayed",
      screen: "job",
      action: "see the job",
      requiresFlag: true,
    },
  },
  message: {
    setting: "notifyMessages",
    email: { timing: "delayed", screen: "chat", action: "reply" },
  },
  payment_reminder: {
    setting: "notifyMoney",
    email: { timing: "delayed", screen: "payment", action: "see the bill" },
  },
  payment_failed: {
    setting: "notifyMoney",
    email: { timing: "delayed", screen: "payment", action: "pay again" },
  },
  charge_notice: {
    setting: "notifyMoney",
    email: {
      timing: "urgent",
      screen: "payment",
      action: "see the bill",
      subjectPrefix: "Your card on file",
    },
  },
  charge_declined: {
    setting: "notifyMoney",
    email: {
      timing: "urgent",
      screen: "payment",
      action: "see the details",
      subjectPrefix: "Payment",
    },
  },
  job_paid: {
    setting: "notifyMoney",
    email: {
      timing: "delayed",
      screen: "earnings",
      action: "set up payouts",
      requiresFlag: true,
    },
  },
  refund: {
    setting: "notifyMoney",
    email: {
      timing: "delayed",
      screen: "job",
      action: "see the job",
      requiresFlag: true,
    },
  },
  payout: {
    setting: "notifyMoney",
    email: {
      timing: "delayed",
      screen: "earnings",
      action: "check your payouts",
      requiresFlag: true,
    },
  },
  level_change: { setting: "notifyMoney", email: null },
  qualification_document: {
    setting: null,
    email: {
      timing: "urgent",
      screen: "qualifications",
      action: "send the document",
    },
  },
  verification_result: {
    setting: null,
    email: { timing: "urgent", screen: "home", action: "see your account" },
  },
  account_status: {
    setting: null,
    email: { timing: "urgent", screen: "home", action: "see your account" },
  },
  review_decision: { setting: "notifyJobUpdates", email: null },
  job_attention: {
    setting: "notifyJobUpdates",
    email: { timing: "always", screen: "job", action: "see the details" },
  },
  new_application: {
    setting: "notifyJobUpdates",
    email: {
      timing: "delayed",
      screen: "application",
      action: "review the application",
    },
  },
  incident_report: {
    setting: "notifyJobUpdates",
    email: { timing: "always", screen: "job", action: "read the report" },
  },
  incident_reply: {
    setting: "notifyJobUpdates",
    email: { timing: "delayed", screen: "job", action: "read and reply" },
  },
  incident_resolved: {
    setting: "notifyJobUpdates",
    email: { timing: "delayed", screen: "job", action: "see the job" },
  },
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
