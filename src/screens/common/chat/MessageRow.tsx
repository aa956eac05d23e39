import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Text } from "../../../components/ui";
import type { OutboxEntry } from "../../../outbox/outbox-entry";
import { spacing } from "../../../theme";
import { joinDetails } from "../../../utils/text";
import { formatAirportTime, parseTimestamp } from "../../../utils/time";
import { getMessageTime, isUnsent, type ChatItem } from "./chat-items";
import { DaySeparator } from "./DaySeparator";
import { MessageBubble } from "./MessageBubble";
import { UnsentMessageStatus } from "./UnsentMessageStatus";

interface MessageRowProps extends ChatItem {
  onDelete: (entries: OutboxEntry[]) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  previousTime,
  timeZone,
  onDelete,
}: MessageRowProps): ReactElement {
  const time = getMessageTime(message);
  const dateTime = parseTimestamp(time, timeZone);
  const isFirstOfDay =
    previousTime === undefined ||
    !dateTime.hasSame(parseTimestamp(previousTime, timeZone), "day");

  return (
    <Column
      gap="xs"
      align={isOwn ? "flex-end" : "flex-start"}
      style={styles.row}
    >
      {isFirstOfDay && <DaySeparator day={dateTime} />}
      <MessageBubble message={message} isOwn={isOwn} />
      {isUnsent(message) ? (
        <UnsentMessageStatus
          entry={message}
          onDelete={() => onDelete([message])}
        />
      ) : (
        <Text variant="caption" color="secondary">
          {joinDetails(formatAirportTime(time, timeZone), isOwn && "Delivered")}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
