import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type TextColor } from "../../theme";
import { Text } from "./Text";

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

export function ValueRow({
  label,
  value,
  valueColor,
}: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.row}
    >
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

/** The last line of a breakdown. */
export function TotalRow({
  label,
  value,
  valueColor = "emphasis",
}: ValueRowProps): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.row}
    >
      <Text variant="subheading" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="title"
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
