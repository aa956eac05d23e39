import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { colors, spacing } from "../../theme";

export const CHART_HEIGHT = 164;

/** The full-width area at the top of a card that holds a map or the range chart. */
export function ChartFrame({
  accessibilityLabel,
  onLayout,
  children,
}: Pick<ViewProps, "onLayout" | "children"> & {
  accessibilityLabel: string;
}): ReactElement {
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      onLayout={onLayout}
      style={styles.frame}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: CHART_HEIGHT,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    backgroundColor: colors.inset,
    overflow: "hidden",
  },
});
