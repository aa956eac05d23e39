import type { ReactElement } from "react";
import type { FailedPayout, PayoutFailureReason } from "../../../api/generated";
import { Banner } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { formatPayoutDate } from "../common/payout-labels";

const FAILURE_TEXTS: Record<PayoutFailureReason, string> = {
  declined: "Your bank did not accept it. Check your account.",
  voided: "The problem was on our side, and your money is safe.",
  returned: "Your bank sent it back. Check your account.",
};

interface FailedPayoutBannerProps {
  payout: FailedPayout;
  /** Null if refunds have left nothing to send. */
  retryDate: string | null;
}

export function FailedPayoutBanner({
  payout,
  retryDate,
}: FailedPayoutBannerProps): ReactElement {
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      title={`Your ${formatCents(payout.amountCents)} payout failed`}
    >
      {FAILURE_TEXTS[payout.failureReason]}
      {retryDate && ` We will try again on ${formatPayoutDate(retryDate)}.`}
    </Banner>
  );
}
