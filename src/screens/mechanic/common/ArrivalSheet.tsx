import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import type { Job } from "../../../api/generated";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Sheet, Text } from "../../../components/ui";
import { ArrivalPicker } from "./ArrivalPicker";

const arrivalFormSchema = z.object({
  etaAt: z
    .string()
    .refine(
      (etaAt) => Date.parse(etaAt) > Date.now(),
      "Pick a time in the future",
    ),
});

interface ArrivalFormProps {
  job: Job;
  etaAt: string | null;
  /** The sheet closes when it returns or resolves. */
  onSubmit: (etaAt: string) => unknown;
  onClose: () => void;
}

function ArrivalForm({
  job,
  etaAt,
  onSubmit,
  onClose,
}: ArrivalFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(arrivalFormSchema),
    defaultValues: { etaAt: etaAt ?? "" },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: "etaAt",
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await onSubmit(values.etaAt);
      onClose();
    },
    { etaAt: "etaAt" },
  );

  return (
    <>
      <Text color="secondary">
        {job.mechanicId === null
          ? "The operator sees this time once you accept."
          : "The operator is told your new time at once."}
      </Text>
      <ArrivalPicker
        job={job}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
      <Button label="Save time" isBusy={isSubmitting} onPress={submitForm} />
    </>
  );
}

export function ArrivalSheet({
  isOpen,
  ...formProps
}: ArrivalFormProps & { isOpen: boolean }): ReactElement {
  return (
    <Sheet
      isOpen={isOpen}
      title="When will you arrive?"
      onClose={formProps.onClose}
    >
      <ArrivalForm {...formProps} />
    </Sheet>
  );
}
