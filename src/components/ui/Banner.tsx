import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIsCompactWidth } from "../../hooks/useIsCompactWidth";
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
  // On a small screen the action goes under the message, which needs the full width.
  const isStacked = useIsCompactWidth() && action !== undefined;

  return (
    <View
      role={tone === "danger" ? "alert" : undefined}
      style={[
        styles.banner,
        isStacked ? styles.stacked : styles.inline,
        getToneStyle(tone),
      ]}
    >
      <Row
        fill={!isStacked}
        style={[styles.message, isStacked && styles.stackedMessage]}
      >
        <Icon name={icon} color={tone} />
        <Column gap="xxs" fill>
          {title !== undefined && <Text variant="smallStrong">{title}</Text>}
          <Text variant="small">{children}</Text>
        </Column>
      </Row>
      {action && <TextButton size="small" justify="flex-end" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
  },
  inline: { flexDirection: "row", alignItems: "center", gap: spacing.md },
  stacked: { alignItems: "flex-end" },
  message: { paddingTop: spacing.md, paddingBottom: spacing.md },
  stackedMessage: { alignSelf: "stretch", paddingBottom: 0 },
});
