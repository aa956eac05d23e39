import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { spacing } from "../../theme";
import { Icon } from "./Icon";
import { Column } from "./layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface CheckboxRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function CheckboxRow({
  label,
  description,
  isChecked,
  onChange,
}: CheckboxRowProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <Icon
        name={isChecked ? "checkbox" : "square-outline"}
        size={24}
        color={isChecked ? "success" : "secondary"}
      />
      <Column gap="none" fill>
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="small" color="secondary">
            {description}
          </Text>
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
