import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { NotificationEvent } from "../api/generated";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { NOTIFICATION_ICONS } from "./notification-icons";
import { animation, colors, radii, spacing } from "../theme";
import {
  Column,
  Icon,
  IconButton,
  IconTile,
  Row,
  Text,
  Touchable,
} from "../components/ui";

const SLIDE_IN_ANIMATION = {
  animationName: { from: { opacity: 0, transform: [{ translateY: -40 }] } },
  animationDuration: animation.fadeInMs,
};

interface NotificationBannerProps {
  notification: NotificationEvent;
  onOpen: () => void;
  onDismiss: () => void;
}

function JobAlertContent({ title, body }: NotificationEvent): ReactElement {
  return (
    <Column gap="xs">
      <Row gap="sm">
        <Icon name="airplane" size={16} color="onFill" />
        <Text variant="label" color="onFill">
          Job alert
        </Text>
      </Row>
      <Text variant="subheading" color="onFill" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="smallStrong" color="onFill" numberOfLines={4}>
        {body}
      </Text>
    </Column>
  );
}

function UpdateContent({ type, title, body }: NotificationEvent): ReactElement {
  return (
    <Row>
      <IconTile {...NOTIFICATION_ICONS[type]} />
      <Column gap="none" fill>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" color="secondary" numberOfLines={2}>
          {body}
        </Text>
      </Column>
    </Row>
  );
}

/** Floats over the top of every screen. */
export function NotificationBanner({
  notification,
  onOpen,
  onDismiss,
}: NotificationBannerProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const isJobAlert = notification.type === "job_alert";
  useAnnouncement(`${notification.title}. ${notification.body}`);

  return (
    <Animated.View
      role="alert"
      style={[
        styles.banner,
        { top: insets.top + spacing.sm },
        isJobAlert && styles.jobAlert,
        !isMotionReduced && SLIDE_IN_ANIMATION,
      ]}
    >
      <Touchable onPress={onOpen} style={styles.content}>
        {isJobAlert ? (
          <JobAlertContent {...notification} />
        ) : (
          <UpdateContent {...notification} />
        )}
      </Touchable>
      <IconButton
        icon="close"
        label="Dismiss notification"
        color={isJobAlert ? "onFill" : "secondary"}
        onPress={onDismiss}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: "absolute",
    left: spacing.sm,
    right: spacing.sm,
    flexDirection: "row",
    alignItems: "flex-start",
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  jobAlert: { backgroundColor: colors.accentFill },
  content: { flex: 1, paddingLeft: spacing.lg, paddingVertical: spacing.md },
});
