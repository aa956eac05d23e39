import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

/** Renders nothing while `count` is unknown or zero. */
export function CountBadge({
  count,
}: {
  count: number | undefined;
}): ReactElement | null {
  if (!count) {
    return null;
  }

  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onFill" maxFontSizeMultiplier={1.3}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
});
