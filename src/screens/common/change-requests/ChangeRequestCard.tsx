import type { ReactElement } from "react";
import type {
  ChangeRequest,
  ChangeRequestStatus,
} from "../../../api/generated";
import {
  Card,
  CardInset,
  Divider,
  Row,
  StatusBadge,
  Text,
  ValueRow,
  type StatusBadgeProps,
} from "../../../components/ui";
import { formatAddition } from "../../../utils/money";
import { formatAirportDateTime } from "../../../utils/time";
import { AddedAmountRows } from "./AddedAmountRows";

const STATUS_BADGES: Record<ChangeRequestStatus, StatusBadgeProps> = {
  pending: { label: "Pending", tone: "emphasis", icon: "hourglass-outline" },
  approved: { label: "Approved", tone: "success", icon: "checkmark" },
  declined: { label: "Declined", tone: "secondary", icon: "close" },
  withdrawn: {
    label: "Withdrawn",
    tone: "secondary",
    icon: "arrow-undo-outline",
  },
  lapsed: { label: "Lapsed", tone: "secondary", icon: "time-outline" },
};

/** Shows an operator the effect on the total, and a mechanic the effect on their net. */
function PriceEffectRow({ request }: { request: ChangeRequest }): ReactElement {
  const { addedTotalCents, addedNetCents } = request.priceChange;
  const subject = addedNetCents === undefined ? "Job total" : "Net earnings";

  if (request.status === "declined" || addedTotalCents === 0) {
    return <ValueRow label={subject} value="Unchanged" />;
  }

  return (
    <ValueRow
      label={request.status === "pending" ? `${subject} if approved` : subject}
      value={formatAddition(addedNetCents ?? addedTotalCents)}
      valueColor="emphasis"
    />
  );
}

export function ChangeRequestCard({
  request,
  timeZone,
}: {
  request: ChangeRequest;
  timeZone: string;
}): ReactElement {
  return (
    <Card>
      <Row gap="sm" justify="space-between" wrap>
        <StatusBadge {...STATUS_BADGES[request.status]} />
        <Text variant="small" color="secondary">
          {formatAirportDateTime(request.createdAt, timeZone)}
        </Text>
      </Row>
      <CardInset>
        <Text>{request.reason}</Text>
      </CardInset>
      <AddedAmountRows request={request} />
      <Divider />
      <PriceEffectRow request={request} />
    </Card>
  );
}
