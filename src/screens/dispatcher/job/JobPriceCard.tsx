import type { ReactElement } from "react";
import type { DispatchJob, PaymentStatus } from "../../../api/generated";
import {
  PlatformBorneNote,
  PriceBreakdown,
} from "../../../components/job/PriceBreakdown";
import {
  Card,
  CardInset,
  Row,
  SectionLabel,
  StatusBadge,
  ValueRow,
  type StatusBadgeProps,
} from "../../../components/ui";
import { formatCents, formatDeduction } from "../../../utils/money";

const PAYMENT_APPEARANCE: Record<PaymentStatus, StatusBadgeProps> = {
  pending: { label: "Confirming payment", tone: "emphasis" },
  captured: { label: "Charged", tone: "success" },
  failed: { label: "Card declined", tone: "danger" },
  refunded: { label: "Refunded in full", tone: "info" },
};

function getPaymentBadge({
  paymentStatus,
  refundedCents,
}: DispatchJob): StatusBadgeProps {
  if (paymentStatus === null) {
    return { label: "Not charged", tone: "secondary" };
  }

  return paymentStatus === "captured" && refundedCents > 0
    ? { label: "Partly refunded", tone: "info" }
    : PAYMENT_APPEARANCE[paymentStatus];
}

/** Renders nothing while the job has no price. */
export function JobPriceCard({
  job,
}: {
  job: DispatchJob;
}): ReactElement | null {
  const { price, earnings } = job;
  if (price === null) {
    return null;
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <SectionLabel>Price</SectionLabel>
        <StatusBadge {...getPaymentBadge(job)} />
      </Row>
      <PriceBreakdown price={price} refundedCents={job.refundedCents} />
      {job.status !== "cancelled" &&
        price.mechanicNetCents !== undefined &&
        price.platformFeeCents !== undefined && (
          <CardInset>
            <ValueRow
              label={`Fee · ${price.feePercent}%`}
              value={formatCents(price.platformFeeCents)}
            />
            {earnings && earnings.deductedCents > 0 && (
              <ValueRow
                label="Share of refunds"
                value={formatDeduction(earnings.deductedCents)}
              />
            )}
            <ValueRow
              label="Mechanic's earnings"
              value={formatCents(
                earnings ? earnings.earnedCents : price.mechanicNetCents,
              )}
            />
            <PlatformBorneNote earnings={earnings} />
          </CardInset>
        )}
    </Card>
  );
}
