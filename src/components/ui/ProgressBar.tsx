import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radii } from "../../theme";

/** `fraction` is from 0 to 1. Decorative: state the progress in text beside it. */
export function ProgressBar({ fraction }: { fraction: number }): ReactElement {
  return (
    <View style={styles.track} aria-hidden>
      <View
        style={[styles.fill, { width: `${Math.min(fraction, 1) * 100}%` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 6,
    borderRadius: radii.round,
    backgroundColor: colors.raised,
  },
  fill: {
    height: "100%",
    borderRadius: radii.round,
    backgroundColor: colors.accentFill,
  },
});
