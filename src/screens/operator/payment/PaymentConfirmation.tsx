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
  message: "The full amount went back to your card.",
} as const;

export function PaymentConfirmation({
  price,
  isRefunded,
}: {
  price: Price;
  isRefunded: boolean;
}): ReactElement {
  const message = isRefunded ? REFUNDED_MESSAGE : PAID_MESSAGE;
  useAnnouncement(message.title);

  return (
    <>
      <StateMessage {...message} />
      <Card>
        <PriceBreakdown price={price} />
      </Card>
    </>
  );
}
