import type { ReactElement, ReactNode } from "react";
import { ActivityIndicator, StyleSheet, type ViewStyle } from "react-native";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import {
  colors,
  dimensions,
  radii,
  spacing,
  textColors,
  type TextColor,
} from "../../theme";
import { CountBadge } from "./CountBadge";
import { Icon, type IconName } from "./Icon";
import { Row } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ButtonAppearance {
  surface: ViewStyle;
  color: TextColor;
}

const APPEARANCES = {
  primary: { surface: { backgroundColor: colors.accentFill }, color: "onFill" },
  success: {
    surface: { backgroundColor: textColors.success },
    color: "onFill",
  },
  secondary: {
    surface: { borderWidth: 1, borderColor: colors.controlBorder },
    color: "primary",
  },
  destructive: {
    surface: { borderWidth: 1, borderColor: textColors.danger },
    color: "danger",
  },
} satisfies Record<string, ButtonAppearance>;

const DISABLED_APPEARANCE: ButtonAppearance = {
  surface: { backgroundColor: colors.raised },
  color: "secondary",
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof APPEARANCES;
  icon?: IconName;
  /** Shows progress and ignores taps. */
  isBusy?: boolean;
  disabled?: boolean;
  /** Shares the width of a `ButtonRow`. */
  fill?: boolean;
  badgeCount?: number;
  accessibilityLabel?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isBusy = false,
  disabled = false,
  fill = false,
  badgeCount,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { surface, color } = disabled
    ? DISABLED_APPEARANCE
    : APPEARANCES[variant];
  // The icon is decorative, and large text needs its width.
  const isLargeText = useIsLargeText();

  return (
    <Touchable
      // A touch that began under another label must not run this label's action.
      key={label}
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, surface, fill && styles.fill]}
    >
      {isBusy && <ActivityIndicator color={textColors[color]} aria-hidden />}
      {!isBusy && !isLargeText && icon && <Icon name={icon} color={color} />}
      <Text variant="button" color={color} align="center" style={styles.label}>
        {label}
      </Text>
      <CountBadge count={badgeCount} />
    </Touchable>
  );
}

/** Places `fill` buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row gap="sm" align="stretch" wrap>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: dimensions.controlHeight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  fill: { flexGrow: 1, minWidth: "48%", maxWidth: "100%" },
  label: { flexShrink: 1 },
});
