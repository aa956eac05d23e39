import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import type { Job, MechanicSummary } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { useReviewJob } from "../../../api/reviews";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, TextButton } from "../../../components/ui";
import {
  allowBlank,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { RatingCard } from "./RatingCard";

const reviewFormSchema = z.object({
  stars: z.number().min(1, "Choose 1 to 5 stars"),
  text: allowBlank(createTextSchema(LIMITS.noteLength, "Enter a comment")),
});

interface ReviewFormProps {
  job: Job;
  mechanic: MechanicSummary;
  /** Called once the review is sent or skipped. */
  onFinish: () => void;
}

export function ReviewForm({
  job,
  mechanic,
  onFinish,
}: ReviewFormProps): ReactElement {
  const reviewJob = useReviewJob(job.id);
  const form = useForm({
    resolver: zodResolver(reviewFormSchema),
    defaultValues: { stars: 0, text: "" },
  });
  const rating = useController({ control: form.control, name: "stars" });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await reviewJob.mutateAsync(values);
      onFinish();
    },
    { text: "text" },
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title="Review"
          subtitle={formatJobTitle(job)}
          leading="close"
          trailing={<TextButton label="Skip" onPress={onFinish} />}
        />
      }
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label="Submit review"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <RatingCard
          mechanic={mechanic}
          stars={rating.field.value}
          error={rating.fieldState.error?.message}
          onChange={rating.field.onChange}
        />
        <FormTextField
          control={form.control}
          name="text"
          label="Comment (optional)"
          placeholder="Arrival, workmanship, communication"
          hint="Other operators see your review with your name. It cannot be edited later."
          multiline
        />
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={form.formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
