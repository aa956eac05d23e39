import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, radii, spacing } from "../../theme";
import { Row } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  choices: readonly { value: Value; label: string }[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
}

/** A radio group that switches what the rest of the screen shows. With large text its segments wrap. */
export function SegmentedControl<Value>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <Row
      role="radiogroup"
      aria-label={accessibilityLabel}
      gap="none"
      wrap
      style={styles.track}
    >
      {choices.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.segment, isSelected && styles.selectedSegment]}
          >
            <Text
              variant="smallStrong"
              color={isSelected ? "primary" : "secondary"}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: {
    padding: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  segment: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
  },
  selectedSegment: { backgroundColor: colors.raised },
});
