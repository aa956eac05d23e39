import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { LIMITS } from "../../api/generated/limits";
import { createTextSchema } from "./field-schemas";
import { RequestErrorBanner } from "../screen";
import { ConfirmSheet, type ConfirmSheetProps } from "../ui";
import { FormTextField } from "./FormTextField";
import { useFormSubmission } from "./useFormSubmission";

const reasonFormSchema = z.object({
  reason: createTextSchema(LIMITS.noteLength, "Write a few words first"),
});

interface ReasonSheetProps extends Omit<
  ConfirmSheetProps,
  "onConfirm" | "isBusy"
> {
  fieldLabel?: string;
  placeholder?: string;
  /** The sheet closes when the promise resolves, and keeps the text when it rejects. */
  onSubmit: (reason: string) => Promise<unknown>;
}

/** Confirms an action that needs a written reason or note. */
export function ReasonSheet({
  fieldLabel = "Reason",
  placeholder,
  onSubmit,
  children,
  ...sheetProps
}: ReasonSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(reasonFormSchema),
    defaultValues: { reason: "" },
  });

  const { submitForm, isSubmitting, submitError, clearSubmitError } =
    useFormSubmission(
      form,
      async ({ reason }) => {
        await onSubmit(reason);
        sheetProps.onClose();
        form.resetField("reason");
      },
      {
        reason: "reason",
        description: "reason",
        note: "reason",
        text: "reason",
      },
    );

  function dismissSheet(): void {
    clearSubmitError();
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={dismissSheet}
      isBusy={isSubmitting}
      onConfirm={submitForm}
    >
      {children}
      <FormTextField
        control={form.control}
        name="reason"
        label={fieldLabel}
        placeholder={placeholder}
        multiline
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
    </ConfirmSheet>
  );
}
