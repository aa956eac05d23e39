import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { BillLine } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  allowBlank,
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { Button, Sheet, TextButton } from "../../../components/ui";
import { formatCentsForInput } from "../../../utils/money";

const billLineSchema = z.object({
  description: createTextSchema(
    LIMITS.partDescriptionLength,
    "Name the part or the charge",
  ),
  partNumber: allowBlank(
    createTextSchema(LIMITS.partNumberLength, "Enter the part number"),
  ),
  amountCents: createMoneySchema({ ...LIMITS.partsCents, min: 1 }),
});

interface BillLineFormProps {
  /** Undefined for a new line. */
  line: BillLine | undefined;
  onSave: (line: BillLine) => void;
  onRemove: () => void;
}

function BillLineForm({
  line,
  onSave,
  onRemove,
}: BillLineFormProps): ReactElement {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(billLineSchema),
    defaultValues: {
      description: line?.description ?? "",
      partNumber: line?.partNumber ?? "",
      amountCents: line ? formatCentsForInput(line.amountCents) : "",
    },
  });
  const submitForm = handleSubmit((values) => onSave(values));

  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="A part, a core charge or freight"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("partNumber")}
      />
      <FormTextField
        control={control}
        name="partNumber"
        label="Part number (optional)"
        {...INPUT_PRESETS.identifier}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("amountCents")}
      />
      <FormTextField
        control={control}
        name="amountCents"
        label="Amount"
        hint="Parts and freight carry no fee."
        {...INPUT_PRESETS.money}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Button label="Save line" onPress={submitForm} />
      {line && (
        <TextButton label="Remove line" color="danger" onPress={onRemove} />
      )}
    </>
  );
}

export function BillLineSheet({
  isOpen,
  onClose,
  ...formProps
}: BillLineFormProps & { isOpen: boolean; onClose: () => void }): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title={formProps.line ? "Edit line" : "Add a line"}
      onClose={onClose}
    >
      <BillLineForm {...formProps} />
    </Sheet>
  );
}
