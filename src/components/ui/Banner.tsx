import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { getToneStyle, radii, spacing, type Tone } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import { Text } from "./Text";
import { TextButton } from "./TextButton";

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title?: string;
  /** Text content. */
  children: ReactNode;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  tone,
  icon,
  title,
  children,
  action,
}: BannerProps): ReactElement {
  return (
    <Row
      role={tone === "danger" ? "alert" : undefined}
      style={[styles.banner, getToneStyle(tone)]}
    >
      <Icon name={icon} color={tone} />
      <Column gap="xxs" fill style={styles.message}>
        {title !== undefined && <Text variant="smallStrong">{title}</Text>}
        <Text variant="small">{children}</Text>
      </Column>
      {action && <TextButton size="small" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  message: { paddingVertical: spacing.md },
});
