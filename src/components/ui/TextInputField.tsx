import {
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from "react";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import { KeyboardEvents } from "react-native-keyboard-controller";
import {
  colors,
  dimensions,
  getMaxFontScale,
  radii,
  spacing,
  textColors,
  textVariants,
  type TextVariant,
} from "../../theme";
import { FieldMessage } from "./FieldMessage";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./layout";
import { useScrollIntoView } from "./scroll-into-view";
import { Text } from "./Text";

export interface TextInputFieldProps extends Omit<TextInputProps, "style"> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only, where the surrounding text already names the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  prefix?: string;
  trailing?: ReactNode;
  textVariant?: TextVariant;
}

export function TextInputField({
  label,
  isLabelHidden = false,
  error,
  hint,
  icon,
  prefix,
  trailing,
  textVariant = "body",
  onFocus,
  onBlur,
  ...inputProps
}: TextInputFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const { viewRef, scrollIntoView } = useScrollIntoView();

  // The system keeps only the caret visible, not the message under the field.
  useEffect(() => {
    if (isFocused) {
      scrollIntoView();
      const subscription = KeyboardEvents.addListener(
        "keyboardDidShow",
        scrollIntoView,
      );
      return () => subscription.remove();
    }
  }, [isFocused, error, hint, scrollIntoView]);

  // A line height shifts the text of a single-line input off center on iOS.
  const { fontFamily, fontSize } = textVariants[textVariant];

  return (
    <Column ref={viewRef} gap="sm">
      {!isLabelHidden && (
        <Text variant="label" color="secondary" aria-hidden>
          {label}
        </Text>
      )}
      <Row
        gap="sm"
        style={[
          styles.frame,
          isFocused && styles.focusedFrame,
          error !== undefined && styles.invalidFrame,
        ]}
      >
        {icon && <Icon name={icon} color="secondary" />}
        {prefix !== undefined && (
          <Text variant={textVariant} color="secondary" aria-hidden>
            {prefix}
          </Text>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={getMaxFontScale(textVariant)}
          placeholderTextColor={textColors.secondary}
          selectionColor={colors.accentFill}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { fontFamily, fontSize },
            inputProps.multiline && styles.multilineInput,
          ]}
          {...inputProps}
        />
        {trailing}
      </Row>
      <FieldMessage error={error} hint={hint} />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: 14,
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.input,
  },
  focusedFrame: { borderColor: colors.accentFill },
  invalidFrame: { borderColor: textColors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: dimensions.controlHeight - 2,
    padding: 0,
    color: textColors.primary,
  },
  multilineInput: {
    minHeight: 104,
    maxHeight: 200,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    lineHeight: textVariants.body.lineHeight,
    textAlignVertical: "top",
  },
});
