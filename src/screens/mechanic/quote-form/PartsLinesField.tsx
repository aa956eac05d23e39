import type { ReactElement } from "react";
import { useFieldArray, useFormState } from "react-hook-form";
import { LIMITS } from "../../../api/generated/limits";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import {
  Button,
  Card,
  Column,
  FieldMessage,
  IconButton,
  Row,
  SectionLabel,
} from "../../../components/ui";
import type { QuoteFormControl } from "./quote-form-schema";

interface PartsLinesFieldProps {
  control: QuoteFormControl;
  onFocusField: (name: `partsLines.${number}.amountCents`) => void;
}

interface PartsLineCardProps extends PartsLinesFieldProps {
  index: number;
  onRemove: () => void;
}

function PartsLineCard({
  control,
  index,
  onFocusField,
  onRemove,
}: PartsLineCardProps): ReactElement {
  const lineNumber = index + 1;

  return (
    <Card>
      <FormTextField
        control={control}
        name={`partsLines.${index}.description`}
        label={`Part ${lineNumber}`}
        isLabelHidden
        placeholder="Part name or number"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => onFocusField(`partsLines.${index}.amountCents`)}
      />
      <Row gap="xs" align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name={`partsLines.${index}.amountCents`}
            label={`Part ${lineNumber} price`}
            isLabelHidden
            placeholder="Price"
            {...INPUT_PRESETS.money}
            returnKeyType="done"
          />
        </Column>
        <IconButton
          icon="trash-outline"
          label={`Remove part ${lineNumber}`}
          color="secondary"
          onPress={onRemove}
        />
      </Row>
    </Card>
  );
}

export function PartsLinesField({
  control,
  onFocusField,
}: PartsLinesFieldProps): ReactElement {
  const { fields, append, remove } = useFieldArray({
    control,
    name: "partsLines",
  });
  const { errors } = useFormState({ control, name: "partsLines" });

  return (
    <Column gap="sm">
      <SectionLabel>Parts</SectionLabel>
      {fields.map((line, index) => (
        <PartsLineCard
          key={line.id}
          control={control}
          index={index}
          onFocusField={onFocusField}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < LIMITS.maxPartsLineCount && (
        <Button
          label="Add a part"
          icon="add"
          variant="secondary"
          onPress={() => append({ description: "", amountCents: "" })}
        />
      )}
      <FieldMessage
        error={errors.partsLines?.message}
        hint="Parts carry no fee. You are paid for them in full."
      />
    </Column>
  );
}
