import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type TextColor, type TextVariant } from "../../theme";
import { Text } from "./Text";

interface ValueRowProps {
  label: string;
  value: string;
  valueColor?: TextColor;
}

function LabelledValue({
  label,
  value,
  valueColor,
  labelColor,
  labelVariant,
  valueVariant,
}: ValueRowProps & {
  labelColor: TextColor;
  labelVariant: TextVariant;
  valueVariant: TextVariant;
}): ReactElement {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={styles.row}
    >
      <Text variant={labelVariant} color={labelColor} style={styles.label}>
        {label}
      </Text>
      <Text
        variant={valueVariant}
        color={valueColor}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

export function ValueRow(props: ValueRowProps): ReactElement {
  return (
    <LabelledValue
      labelVariant="body"
      labelColor="secondary"
      valueVariant="bodyStrong"
      {...props}
    />
  );
}

/** The last line of a breakdown. */
export function TotalRow(props: ValueRowProps): ReactElement {
  return (
    <LabelledValue
      labelVariant="subheading"
      labelColor="primary"
      valueVariant="title"
      valueColor="emphasis"
      {...props}
    />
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
