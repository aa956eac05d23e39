import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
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
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function TextButton({
  label,
  onPress,
  icon,
  color = "emphasis",
  size = "regular",
  disabled,
  accessibilityLabel = label,
}: TextButtonProps): ReactElement {
  const labelColor = disabled ? "secondary" : color;

  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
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
    justifyContent: "center",
    gap: spacing.sm,
  },
  label: { flexShrink: 1 },
});
