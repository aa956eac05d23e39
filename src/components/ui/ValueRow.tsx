import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import type { TextColor } from "../../theme";
import { Row } from "./layout";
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
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      wrap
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
    </Row>
  );
}

/** The last line of a breakdown. */
export function TotalRow({
  label,
  value,
  valueColor = "emphasis",
}: ValueRowProps): ReactElement {
  return (
    <Row
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      wrap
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
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  label: { flexShrink: 1 },
  value: { flexGrow: 1, flexShrink: 1 },
});
