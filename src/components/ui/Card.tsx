import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { Touchable } from "./Touchable";

export interface CardProps {
  children: ReactNode;
  /** Makes the card one control, which must not contain another. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, onPress, style }: CardProps): ReactElement {
  if (onPress) {
    return (
      <Touchable onPress={() => onPress()} style={[styles.card, style]}>
        {children}
      </Touchable>
    );
  }

  return <View style={[styles.card, style]}>{children}</View>;
}

/** A darker panel inside a card. */
export function CardInset({
  children,
  style,
}: Omit<CardProps, "onPress">): ReactElement {
  return <View style={[styles.inset, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    overflow: "hidden",
  },
  inset: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.control,
    backgroundColor: colors.inset,
  },
});
