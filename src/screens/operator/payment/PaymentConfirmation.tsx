import type { ReactElement } from "react";
import type { Price } from "../../../api/generated";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, StateMessage } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";

const PAID_MESSAGE = {
  icon: "checkmark-circle",
  tone: "success",
  title: "Payment complete",
  message: "Your receipt is on its way by email.",
} as const;

const REFUNDED_MESSAGE = {
  icon: "arrow-undo-outline",
  tone: "info",
  title: "Payment refunded",
  message: "The full amount was refunded to your card.",
} as const;

const PARTLY_REFUNDED_MESSAGE = {
  ...REFUNDED_MESSAGE,
  title: "Payment partly refunded",
  message: "Part of the amount was refunded to your card.",
} as const;

interface PaymentConfirmationProps {
  price: Price;
  refundedCents: number;
}

export function PaymentConfirmation({
  price,
  refundedCents,
}: PaymentConfirmationProps): ReactElement {
  const refundMessage =
    refundedCents === price.totalCents
      ? REFUNDED_MESSAGE
      : PARTLY_REFUNDED_MESSAGE;
  const message = refundedCents === 0 ? PAID_MESSAGE : refundMessage;
  useAnnouncement(message.title);

  return (
    <>
      <StateMessage {...message} />
      <Card>
        <PriceBreakdown price={price} refundedCents={refundedCents} />
      </Card>
    </>
  );
}
