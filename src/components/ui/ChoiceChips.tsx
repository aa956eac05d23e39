import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { colors, getToneStyle, radii, spacing } from "../../theme";
import { Row } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface ChoiceChipsProps<Value> {
  accessibilityLabel: string;
  choices: readonly { value: Value; label: string }[];
  selectedValue: Value | undefined;
  onSelect: (value: Value) => void;
}

/** A compact radio group, for filters and quick choices. */
export function ChoiceChips<Value>({
  accessibilityLabel,
  choices,
  selectedValue,
  onSelect,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <Row role="radiogroup" aria-label={accessibilityLabel} gap="sm" wrap>
      {choices.map(({ value, label }) => {
        const isSelected = value === selectedValue;

        return (
          <Touchable
            key={label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.chip, isSelected && styles.selectedChip]}
          >
            <Text
              variant={isSelected ? "smallStrong" : "small"}
              color={isSelected ? "accent" : "primary"}
              align="center"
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
  chip: {
    flexGrow: 1,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.md,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selectedChip: { ...getToneStyle("accent"), borderColor: colors.accentFill },
});
