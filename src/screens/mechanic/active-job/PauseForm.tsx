import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  allowBlank,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { Button } from "../../../components/ui";
import { enqueueEntry } from "../../../outbox/outbox-store";
import { ReturnTimeField } from "./ReturnTimeField";

const pauseFormSchema = z.object({
  returnAt: z
    .string()
    .refine(
      (returnAt) => Date.parse(returnAt) > Date.now(),
      "Pick a time in the future",
    ),
  trackingNumber: allowBlank(
    createTextSchema(LIMITS.trackingNumberLength, "Enter the number"),
  ),
  note: allowBlank(createTextSchema(LIMITS.noteLength, "Write a note")),
});

export function PauseForm({
  job,
  onQueued,
}: {
  job: Job;
  onQueued: () => void;
}): ReactElement {
  const { pause } = job;
  const form = useForm({
    resolver: zodResolver(pauseFormSchema),
    defaultValues: {
      returnAt: pause?.returnAt ?? "",
      trackingNumber: pause?.trackingNumber ?? "",
      note: pause?.note ?? "",
    },
  });
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "returnAt" });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await enqueueEntry(job.id, { type: "pause", ...values });
      onQueued();
    },
  );

  return (
    <>
      <ReturnTimeField
        airport={job.airport}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="trackingNumber"
        label="Tracking number (optional)"
        {...INPUT_PRESETS.identifier}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("note")}
      />
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What you are waiting for"
        multiline
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
      <Button
        label={pause ? "Save" : "Pause work"}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
