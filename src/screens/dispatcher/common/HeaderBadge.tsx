import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { StatusBadge, type StatusBadgeProps } from "../../../components/ui";
import { spacing } from "../../../theme";

export function HeaderBadge({ label, tone }: StatusBadgeProps): ReactElement {
  return (
    <View style={styles.container}>
      <StatusBadge label={label} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingRight: spacing.sm } });
