import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { InboxNotification } from "../api/generated";
import { Column, Icon, IconButton, Row, Text } from "../components/ui";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { getToneStyle, radii, spacing } from "../theme";
import { formatTimeAgo } from "../utils/time";
import { NOTIFICATION_ICONS } from "./notification-icons";

interface JobNoticeProps {
  notice: InboxNotification;
  onDismiss: () => void;
}

/** It does not scroll, so its text is truncated. The inbox has all of it. */
export function JobNotice({ notice, onDismiss }: JobNoticeProps): ReactElement {
  const { type, title, body, createdAt } = notice;
  const { icon, tone } = NOTIFICATION_ICONS[type];
  const nowMs = useCurrentTime();
  useAnnouncement(`${title}. ${body}`);

  return (
    <Row
      role="status"
      align="flex-start"
      gap="none"
      style={[styles.notice, getToneStyle(tone)]}
    >
      <Row align="flex-start" fill style={styles.content}>
        <Icon name={icon} color={tone} />
        <Column gap="xxs" fill>
          <Text variant="smallStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="small" numberOfLines={3}>
            {body}
          </Text>
          <Text variant="caption" color="secondary">
            {formatTimeAgo(createdAt, nowMs)}
          </Text>
        </Column>
      </Row>
      <IconButton
        icon="close"
        label="Dismiss notice"
        color="secondary"
        onPress={onDismiss}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.sm,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  content: { paddingLeft: spacing.md, paddingVertical: spacing.md },
});
