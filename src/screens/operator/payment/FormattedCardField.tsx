import type { ReactElement } from "react";
import { useController, type Control } from "react-hook-form";
import type { Card } from "../../../api/generated";
import {
  TextInputField,
  type TextInputFieldProps,
} from "../../../components/ui";
import type { CardFormValues } from "./card-form";

interface FormattedCardFieldProps extends TextInputFieldProps {
  control: Control<CardFormValues, unknown, Card>;
  name: keyof CardFormValues;
  formatText: (text: string) => string;
}

/**
 * Formats text as it is appended, because iOS and Android both keep a caret that is at the end.
 * Any other edit is formatted on blur, because replacing the text would move the caret.
 */
export function FormattedCardField({
  control,
  name,
  formatText,
  ...fieldProps
}: FormattedCardFieldProps): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  return (
    <TextInputField
      {...fieldProps}
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={(text) =>
        onChange(text.startsWith(value) ? formatText(text) : text)
      }
      onBlur={() => onChange(formatText(value))}
    />
  );
}
