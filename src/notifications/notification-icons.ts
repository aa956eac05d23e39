import type { NotificationType } from "../api/generated";
import type { IconName } from "../components/ui";
import type { Tone } from "../theme";

export const NOTIFICATION_ICONS: Record<
  NotificationType,
  { icon: IconName; tone: Tone }
> = {
  job_alert: { icon: "airplane", tone: "accent" },
  first_quote: { icon: "pricetag-outline", tone: "emphasis" },
  new_quote: { icon: "pricetag-outline", tone: "emphasis" },
  quote_lost: { icon: "pricetag-outline", tone: "secondary" },
  quote_withdrawn: { icon: "arrow-undo-outline", tone: "secondary" },
  job_edited: { icon: "create-outline", tone: "info" },
  job_matched: { icon: "checkmark-circle-outline", tone: "success" },
  job_status: { icon: "construct-outline", tone: "accent" },
  job_cancelled: { icon: "close-circle-outline", tone: "danger" },
  job_expired: { icon: "time-outline", tone: "secondary" },
  mechanic_unavailable: { icon: "person-remove-outline", tone: "danger" },
  mechanic_reinstated: { icon: "person-add-outline", tone: "success" },
  job_replaced: { icon: "search-outline", tone: "accent" },
  arrival_changed: { icon: "time-outline", tone: "info" },
  arrival_overdue: { icon: "alarm-outline", tone: "danger" },
  change_request: { icon: "swap-horizontal", tone: "emphasis" },
  change_decision: { icon: "swap-horizontal", tone: "info" },
  team_invitation: { icon: "mail-outline", tone: "info" },
  team_changed: { icon: "people-outline", tone: "info" },
  review: { icon: "star-outline", tone: "emphasis" },
  message: { icon: "chatbubble-outline", tone: "info" },
  payment_reminder: { icon: "card-outline", tone: "emphasis" },
  payment_failed: { icon: "card-outline", tone: "danger" },
  job_paid: { icon: "cash-outline", tone: "success" },
  refund: { icon: "arrow-undo-outline", tone: "info" },
  payout: { icon: "wallet-outline", tone: "emphasis" },
  level_change: { icon: "ribbon-outline", tone: "accent" },
  verification_result: { icon: "shield-outline", tone: "info" },
  account_status: { icon: "shield-outline", tone: "info" },
  review_decision: { icon: "star-outline", tone: "info" },
  job_attention: { icon: "pulse-outline", tone: "danger" },
  new_application: { icon: "id-card-outline", tone: "info" },
  incident_report: { icon: "flag-outline", tone: "danger" },
  incident_reply: { icon: "headset-outline", tone: "info" },
  incident_resolved: { icon: "flag-outline", tone: "success" },
};
