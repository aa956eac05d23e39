import type { User, UserRole } from "../../../api/generated";
import type { ListRowContent } from "../../../components/ui";

export interface NotificationSetting extends ListRowContent {
  name: Extract<keyof User, `notify${string}`>;
}

const JOB_UPDATES: NotificationSetting = {
  name: "notifyJobUpdates",
  title: "Job updates",
  icon: "construct-outline",
  tone: "accent",
};

const MESSAGES: NotificationSetting = {
  name: "notifyMessages",
  title: "Messages",
  icon: "chatbubbles-outline",
  tone: "info",
};

const MONEY: NotificationSetting = {
  name: "notifyMoney",
  title: "Money",
  icon: "wallet-outline",
  tone: "success",
};

const EMAIL: NotificationSetting = {
  name: "notifyByEmail",
  title: "Email",
  subtitle: "Important updates that you miss in the app",
  icon: "mail-outline",
  tone: "emphasis",
};

/** A role lists only the settings that govern a notification that it can receive. */
export const NOTIFICATION_SETTINGS: Record<UserRole, NotificationSetting[]> = {
  operator: [
    { ...JOB_UPDATES, subtitle: "Quotes, progress and change requests" },
    { ...MESSAGES, subtitle: "From your mechanic" },
    { ...MONEY, subtitle: "Payment reminders and refunds" },
    EMAIL,
  ],
  mechanic: [
    { ...JOB_UPDATES, subtitle: "Hires, changes, cancellations and reviews" },
    { ...MESSAGES, subtitle: "From operators" },
    { ...MONEY, subtitle: "Payments, payouts and your level" },
    EMAIL,
  ],
  dispatcher: [
    { ...JOB_UPDATES, subtitle: "Applications and problem reports" },
    { ...MONEY, subtitle: "Refunds that failed" },
  ],
};
