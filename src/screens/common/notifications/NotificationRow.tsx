import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { InboxNotification } from "../../../api/generated";
import { Column, IconTile, Row, Text, Touchable } from "../../../components/ui";
import { NOTIFICATION_ICONS } from "../../../notifications/notification-icons";
import { colors, radii, spacing } from "../../../theme";
import { formatTimeAgo } from "../../../utils/time";

const UNREAD_MARK_SIZE = 10;

interface NotificationRowProps {
  notification: InboxNotification;
  nowMs: number;
  onPress: () => void;
}

export function NotificationRow({
  notification,
  nowMs,
  onPress,
}: NotificationRowProps): ReactElement {
  const { type, title, body, createdAt, readAt } = notification;
  const isUnread = readAt === null;
  const timeAgo = formatTimeAgo(createdAt, nowMs);

  return (
    <Touchable
      aria-label={`${isUnread ? "Unread, " : ""}${title}, ${body}, ${timeAgo}`}
      onPress={onPress}
      style={styles.row}
    >
      <Row align="flex-start">
        <IconTile {...NOTIFICATION_ICONS[type]} />
        <Column gap="xxs" fill>
          <Row gap="sm" align="flex-start">
            <Text
              variant={isUnread ? "bodyStrong" : "body"}
              style={styles.title}
            >
              {title}
            </Text>
            {isUnread && <View style={styles.unreadMark} />}
          </Row>
          <Text variant="small" color="secondary">
            {body}
          </Text>
          <Text variant="caption" color={isUnread ? "accent" : "secondary"}>
            {timeAgo}
          </Text>
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.xs },
  title: { flex: 1 },
  unreadMark: {
    width: UNREAD_MARK_SIZE,
    height: UNREAD_MARK_SIZE,
    marginTop: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
});
