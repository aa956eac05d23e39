import type { ReactElement } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { LIMITS } from "../../api/generated/limits";
import { Row, Text } from "../../components/ui";
import { colors, radii, textColors } from "../../theme";

interface CodeInputProps {
  code: string;
  onChange: (code: string) => void;
  isInvalid: boolean;
}

/** Digits that are typed or pasted after a complete code start a new one. */
function extractCode(text: string, previousCode: string): string {
  const digits = text.replace(/\D/g, "");
  const isAppendedToCompleteCode =
    previousCode.length === LIMITS.signInCodeLength &&
    digits.length > previousCode.length;

  return digits
    .slice(isAppendedToCompleteCode ? previousCode.length : 0)
    .slice(0, LIMITS.signInCodeLength);
}

/** One input drawn as six cells, because autofill and paste fill a single input only. */
export function CodeInput({
  code,
  onChange,
  isInvalid,
}: CodeInputProps): ReactElement {
  return (
    <View>
      <Row gap="sm" aria-hidden>
        {Array.from({ length: LIMITS.signInCodeLength }, (_, index) => (
          <View
            key={index}
            style={[
              styles.cell,
              index === code.length && styles.nextCell,
              isInvalid && styles.invalidCell,
            ]}
          >
            <Text variant="title" maxFontSizeMultiplier={1.5}>
              {code[index]}
            </Text>
          </View>
        ))}
      </Row>
      <TextInput
        aria-label="Sign-in code"
        value={code}
        // `maxLength` would cut a pasted "012 345" before the space is removed.
        onChangeText={(text) => onChange(extractCode(text, code))}
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        selectionColor="transparent"
        autoFocus
        caretHidden
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 60,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  nextCell: { borderColor: colors.accentFill },
  invalidCell: { borderColor: textColors.danger },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: "transparent" },
});
