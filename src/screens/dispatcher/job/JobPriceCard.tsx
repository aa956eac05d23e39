import type { ReactElement } from "react";
import type { DispatchJob, PaymentStatus } from "../../../api/generated";
import { EarningsRows } from "../../../components/job/EarningsRows";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import {
  Card,
  Row,
  SectionLabel,
  StatusBadge,
  type StatusBadgeProps,
} from "../../../components/ui";

const PAYMENT_APPEARANCE: Record<PaymentStatus, StatusBadgeProps> = {
  pending: { label: "Confirming payment", tone: "emphasis" },
  captured: { label: "Charged", tone: "success" },
  failed: { label: "Card declined", tone: "danger" },
  refunded: { label: "Refunded in full", tone: "info" },
};

/** Renders nothing while the job has no price. */
export function JobPriceCard({
  job,
}: {
  job: DispatchJob;
}): ReactElement | null {
  const { price, paymentStatus } = job;
  if (price === null) {
    return null;
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <SectionLabel>Price</SectionLabel>
        {paymentStatus === null ? (
          <StatusBadge label="Not charged" tone="secondary" />
        ) : (
          <StatusBadge {...PAYMENT_APPEARANCE[paymentStatus]} />
        )}
      </Row>
      <PriceBreakdown price={price} refundedCents={job.refundedCents} />
      <EarningsRows {...job} price={price} />
    </Card>
  );
}
