import type { ReactElement } from "react";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatTimeAgo } from "../../utils/time";
import { CardInset, Row, Text } from "../ui";

interface ReportMessageProps {
  author: string;
  isFromDispatch: boolean;
  text: string;
  sentAt: string;
}

/** A reply to a report, or the note that resolved it. */
export function ReportMessage({
  author,
  isFromDispatch,
  text,
  sentAt,
}: ReportMessageProps): ReactElement {
  const nowMs = useCurrentTime();

  return (
    <CardInset>
      <Row gap="sm" justify="space-between" wrap>
        <Text
          variant="smallStrong"
          color={isFromDispatch ? "info" : "secondary"}
        >
          {author}
        </Text>
        <Text variant="caption" color="secondary">
          {formatTimeAgo(sentAt, nowMs)}
        </Text>
      </Row>
      <Text selectable>{text}</Text>
    </CardInset>
  );
}
