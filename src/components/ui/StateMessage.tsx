import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  applyOpacity,
  radii,
  spacing,
  textColors,
  type Tone,
} from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Column } from "./layout";
import { Text } from "./Text";

interface StateMessageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The next action, unless the screen's footer holds it. */
  children?: ReactNode;
}

/** Explains an empty, waiting, failed or finished state. */
export function StateMessage({
  icon,
  tone = "accent",
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  const ringStyle = [
    styles.ring,
    { backgroundColor: applyOpacity(textColors[tone], 0.05) },
  ];

  return (
    <Column align="center" gap="sm" style={styles.container}>
      <View style={[ringStyle, styles.outerRing]}>
        <View style={ringStyle}>
          <View style={[ringStyle, styles.innerRing]}>
            <Icon name={icon} size={44} color={tone} />
          </View>
        </View>
      </View>
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {children ? (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.xl },
  ring: {
    padding: 14,
    borderRadius: radii.round,
    alignItems: "center",
    justifyContent: "center",
  },
  outerRing: { marginBottom: spacing.sm },
  innerRing: { width: 92, height: 92 },
  actions: { minWidth: 180, marginTop: spacing.md },
});
