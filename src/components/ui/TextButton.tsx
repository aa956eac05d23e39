import type { ReactElement } from "react";
import { StyleSheet, type ViewStyle } from "react-native";
import { spacing, type TextColor } from "../../theme";
import { Icon, type IconName } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface TextButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  color?: TextColor;
  size?: "regular" | "small";
  /** Where a label that is narrower than the touch target stands in it. */
  justify?: ViewStyle["justifyContent"];
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = "emphasis",
  size = "regular",
  justify = "center",
  disabled,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const labelColor = disabled ? "secondary" : color;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { justifyContent: justify }]}
    >
      {icon && <Icon name={icon} color={labelColor} />}
      <Text
        variant={size === "small" ? "smallStrong" : "bodyStrong"}
        color={labelColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
