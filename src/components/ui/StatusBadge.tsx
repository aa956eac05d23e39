import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { getToneStyle, radii, spacing, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";

export interface StatusBadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
}

export function StatusBadge({
  label,
  tone,
  icon,
}: StatusBadgeProps): ReactElement {
  return (
    <Row gap="xs" style={[styles.badge, getToneStyle(tone)]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text
        variant="captionStrong"
        color={tone}
        maxFontSizeMultiplier={1.5}
        style={styles.label}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
