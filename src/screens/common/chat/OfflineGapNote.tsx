import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useIsOffline } from "../../../api/connectivity";
import { Text } from "../../../components/ui";
import { spacing } from "../../../theme";

/** Ends a chat that may be missing what the other party has sent since the signal dropped. */
export function OfflineGapNote(): ReactElement | null {
  return useIsOffline() ? (
    <Text
      variant="caption"
      color="secondary"
      align="center"
      style={styles.note}
    >
      Newer messages load when you have a signal.
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
