import type { ReactElement } from "react";
import type {
  ChangeRequest,
  ChangeRequestStatus,
} from "../../../api/generated";
import { PhotoThumbnails } from "../../../components/photo/PhotoThumbnails";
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
import { formatSignedCents } from "../../../utils/money";
import { formatAirportDateTime } from "../../../utils/time";
import { ChangeRows } from "./ChangeRows";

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
  const subject =
    addedNetCents === undefined
      ? "Effect on the total"
      : "Your pay, after any fee";
  const canAffectPrice =
    request.status === "pending" || request.status === "approved";

  if (!canAffectPrice || addedTotalCents === 0) {
    return <ValueRow label={subject} value="None" />;
  }

  return (
    <ValueRow
      label={subject}
      detail={request.status === "pending" ? "If approved" : null}
      value={formatSignedCents(addedNetCents ?? addedTotalCents)}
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
      <PhotoThumbnails photoKeys={request.photoKeys} />
      <ChangeRows priceChange={request.priceChange} />
      <Divider />
      <PriceEffectRow request={request} />
    </Card>
  );
}
