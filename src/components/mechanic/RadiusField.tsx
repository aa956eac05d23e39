import type { ReactElement } from "react";
import { useController, type FieldValues } from "react-hook-form";
import { z } from "zod";
import { LIMITS } from "../../api/generated/limits";
import type { FieldSchema } from "../form/field-schemas";
import { FormTextField, type FormTextFieldProps } from "../form/FormTextField";
import { ChoiceChips, Column, Text } from "../ui";

const { min, max } = LIMITS.radiusNm;
const RADIUS_MESSAGE = `Enter a whole number from ${min} to ${max} nm`;

const RADIUS_CHOICES = [50, 100, 200].map((radiusNm) => ({
  value: radiusNm,
  label: `${radiusNm} nm`,
}));

/** Parses the text of a `RadiusField` into nautical miles. */
export const radiusSchema: FieldSchema<number> = z
  .string()
  .overwrite((text) => text.replace(/nm\s*$/i, "").trim())
  .regex(/^\d+$/, RADIUS_MESSAGE)
  .transform(Number)
  .refine((radiusNm) => radiusNm >= min && radiusNm <= max, RADIUS_MESSAGE);

/** The alert radius, typed or picked. The form value is text: parse it with `radiusSchema`. */
export function RadiusField<Values extends FieldValues, Output>({
  control,
  name,
}: Pick<FormTextFieldProps<Values, Output>, "control" | "name">): ReactElement {
  const { field } = useController({ control, name });

  return (
    <Column gap="sm">
      <FormTextField
        control={control}
        name={name}
        label="Alert radius"
        icon="radio-outline"
        inputMode="numeric"
        returnKeyType="done"
        trailing={<Text color="secondary">nm</Text>}
      />
      <ChoiceChips
        accessibilityLabel="Common radii"
        choices={RADIUS_CHOICES}
        selectedValue={radiusSchema.safeParse(field.value).data}
        onSelect={(radiusNm) => field.onChange(String(radiusNm))}
      />
    </Column>
  );
}
