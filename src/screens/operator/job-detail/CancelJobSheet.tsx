import { zodResolver } from "@hookform/resolvers/zod";
import { useState, type ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { useCancelJob } from "../../../api/jobs";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RepostToggle } from "../../../components/job/RepostToggle";
import { useJobConfirmation } from "../../../components/job/useJobConfirmation";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet } from "../../../components/ui";
import {
  allowBlank,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { useCurrentUser } from "../../../session/current-user";

const cancelFormSchema = z.object({
  reason: allowBlank(createTextSchema(LIMITS.noteLength, "Enter a reason")),
});

interface CancelJobSheetProps {
  job: Job;
  isOpen: boolean;
  onClose: () => void;
}

export function CancelJobSheet({
  job,
  ...sheetProps
}: CancelJobSheetProps): ReactElement {
  const cancelJob = useCancelJob(job.id);
  const { confirmCommand, refusal } = useJobConfirmation(
    job.version,
    sheetProps.isOpen,
    "The job was not cancelled",
  );
  const [repost, setRepost] = useState(false);
  const canPost = !useCurrentUser().accountSuspendReason;
  const form = useForm({
    resolver: zodResolver(cancelFormSchema),
    defaultValues: { reason: "" },
  });

  const { submitForm, isSubmitting, submitError, clearSubmitError } =
    useFormSubmission(
      form,
      async (values) => {
        await confirmCommand((expectedVersion) =>
          cancelJob.mutateAsync({ ...values, repost, expectedVersion }),
        );
        sheetProps.onClose();
      },
      { reason: "reason" },
    );

  const consequence = job.mechanic
    ? `We tell ${job.mechanic.displayName} at once.`
    : "Mechanics stop seeing it.";

  function dismissSheet(): void {
    clearSubmitError();
    sheetProps.onClose();
  }

  return (
    <ConfirmSheet
      {...sheetProps}
      onClose={dismissSheet}
      refusal={refusal}
      title="Cancel this job?"
      message={`${consequence} You pay nothing${repost || !canPost ? "" : ", and you can repost it later"}.`}
      confirmLabel={repost ? "Cancel and find another" : "Cancel job"}
      dismissLabel="Keep job"
      isDestructive
      isBusy={isSubmitting}
      onConfirm={submitForm}
    >
      {job.mechanic && canPost && (
        <RepostToggle isOn={repost} onChange={setRepost} />
      )}
      {job.mechanic && (
        <FormTextField
          control={form.control}
          name="reason"
          label="Reason (optional)"
          placeholder="The mechanic sees what you write"
          multiline
        />
      )}
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
    </ConfirmSheet>
  );
}
