import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import {
  IconButton,
  TextInputField,
  type TextInputFieldProps,
} from "../../../components/ui";
import { spacing } from "../../../theme";

interface SearchFieldProps extends TextInputFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** Stays above the list that it filters. */
export function SearchField(fieldProps: SearchFieldProps): ReactElement {
  return (
    <View style={styles.container}>
      <TextInputField
        {...INPUT_PRESETS.search}
        {...fieldProps}
        trailing={
          fieldProps.value !== "" && (
            <View style={styles.clearButton}>
              <IconButton
                icon="close-circle"
                label="Clear search"
                color="secondary"
                onPress={() => fieldProps.onChangeText("")}
              />
            </View>
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  clearButton: { marginRight: -spacing.md },
});
