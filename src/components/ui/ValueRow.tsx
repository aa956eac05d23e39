import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { spacing, type TextColor, type TextVariant } from "../../theme";
import { joinDetails } from "../../utils/text";
import { Text } from "./Text";

interface ValueRowProps {
  label: string;
  /** A second line under the label. */
  detail?: string | null;
  /** For a user's text, which wraps beside the value where the value would otherwise move below it. */
  isLabelLong?: boolean;
  value: string;
  valueColor?: TextColor;
  /** Truncates a value that cannot wrap between words, such as an email address. */
  isValueOneLine?: boolean;
}

function LabelledValue({
  label,
  detail,
  isLabelLong = false,
  value,
  valueColor,
  isValueOneLine,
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
      aria-label={`${joinDetails(label, detail)}: ${value}`}
      style={styles.row}
    >
      <View style={isLabelLong ? styles.longLabel : styles.label}>
        <Text variant={labelVariant} color={labelColor}>
          {label}
        </Text>
        {detail ? (
          <Text variant="small" color="secondary">
            {detail}
          </Text>
        ) : null}
      </View>
      <Text
        variant={valueVariant}
        color={valueColor}
        align="right"
        numberOfLines={isValueOneLine ? 1 : undefined}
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
  longLabel: { flexBasis: "50%", flexGrow: 100 },
  value: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
});
