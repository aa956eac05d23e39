import type {
  Payout,
  PayoutSchedule,
  PayoutStatus,
  Price,
} from "../../../api/generated";
import type { StatusBadgeProps } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { formatDate, parseTimestamp } from "../../../utils/time";

export const PAYOUT_SCHEDULE_TEXTS: Record<
  PayoutSchedule,
  { label: string; description: string }
> = {
  weekly: { label: "Fridays", description: "Paid weekly, on Fridays" },
  twice_weekly: {
    label: "Tuesdays and Fridays",
    description: "Paid on Tuesdays and Fridays",
  },
  daily: { label: "Every day", description: "Paid daily" },
};

const PAYOUT_BADGES: Record<PayoutStatus | "sending", StatusBadgeProps> = {
  scheduled: { label: "Scheduled", tone: "info" },
  sending: { label: "Sending", tone: "emphasis" },
  sent: { label: "Sent", tone: "success" },
  failed: { label: "Failed", tone: "danger" },
};

export function getPayoutBadge({
  status,
  isSending,
}: Payout): StatusBadgeProps {
  return PAYOUT_BADGES[isSending ? "sending" : status];
}

/** "2027-01-15" → "Fri, Jan 15" */
export function formatPayoutDate(isoDate: string): string {
  return `${parseTimestamp(isoDate).toFormat("ccc")}, ${formatDate(isoDate)}`;
}

/** "You earn $680.00", or undefined while there is no price. */
export function describeNet(price: Price | null): string | undefined {
  return price?.mechanicNetCents === undefined
    ? undefined
    : `You earn ${formatCents(price.mechanicNetCents)}`;
}
