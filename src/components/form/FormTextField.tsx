import type { ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";
import { TextInputField, type TextInputFieldProps } from "../ui";

export interface FormTextFieldProps<
  Values extends FieldValues,
  Output,
> extends TextInputFieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  /** `deps` names the other fields to validate when this one changes. */
  rules?: { deps: FieldPath<Values> };
}

/** A `TextInputField` bound to react-hook-form, which focuses the first invalid field on submit. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  rules,
  ...fieldProps
}: FormTextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules });

  return (
    <TextInputField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
