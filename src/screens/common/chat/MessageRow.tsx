import { memo, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Column, Text } from "../../../components/ui";
import type { OutboxEntry } from "../../../outbox/outbox-entry";
import { spacing } from "../../../theme";
import { joinDetails } from "../../../utils/text";
import { parseTimestamp } from "../../../utils/time";
import { getMessageTime, isUnsent, type ChatItem } from "./chat-items";
import { DaySeparator } from "./DaySeparator";
import { describeMessageTime } from "./describe-message-time";
import { MessageBubble } from "./MessageBubble";
import { UnreadSeparator } from "./unread-markers";
import { UnsentMessageStatus } from "./UnsentMessageStatus";

interface MessageRowProps extends ChatItem {
  isFirstUnread: boolean;
  isChatWritable: boolean;
  onDelete: (entries: OutboxEntry[]) => void;
}

export const MessageRow = memo(function MessageRow({
  message,
  isOwn,
  senderName,
  isRead,
  isFirstUnread,
  isChatWritable,
  previousTime,
  timeZone,
  onDelete,
}: MessageRowProps): ReactElement {
  const dateTime = parseTimestamp(getMessageTime(message), timeZone);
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
      {isFirstUnread && <UnreadSeparator />}
      {senderName !== null && (
        <Text variant="smallStrong" color="secondary" numberOfLines={1}>
          {senderName}
        </Text>
      )}
      <MessageBubble message={message} isOwn={isOwn} />
      {isUnsent(message) ? (
        <UnsentMessageStatus
          entry={message}
          isChatWritable={isChatWritable}
          onDelete={() => onDelete([message])}
        />
      ) : (
        <Text
          variant="caption"
          color="secondary"
          align={isOwn ? "right" : undefined}
        >
          {joinDetails(
            describeMessageTime(message, timeZone),
            isOwn && (isRead ? "Read" : "Sent"),
          )}
        </Text>
      )}
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
