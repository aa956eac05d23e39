import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FieldPair } from "../../../components/form/FieldPair";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { BudgetHoursNote } from "../../../components/job/BudgetHoursNote";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Banner, Button, Column } from "../../../components/ui";
import { enqueueEntry } from "../../../outbox/outbox-store";
import {
  changeAmountsSchema,
  changeRequestSchema,
} from "./change-request-schema";
import { ChangePreviewCard } from "./ChangePreviewCard";

interface ChangeRequestFormProps {
  job: Job;
  header: ReactElement;
  onQueued: () => void;
}

export function ChangeRequestForm({
  job,
  header,
  onQueued,
}: ChangeRequestFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(changeRequestSchema),
    defaultValues: { amounts: { addHours: "", addPartsCents: "" }, reason: "" },
  });
  const { control, formState } = form;
  const amountTexts = useWatch({ control, name: "amounts" });
  const isAllowed = job.allowedActions.includes("request_change");

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async ({ amounts, reason }) => {
      await enqueueEntry(job.id, {
        type: "change_request",
        ...amounts,
        reason,
      });
      onQueued();
    },
  );

  /** "Add hours or parts" is shown under the hours, and typing parts also resolves it. */
  function setPartsText(text: string): void {
    form.setValue("amounts.addPartsCents", text, { shouldDirty: true });
    if (formState.isSubmitted) {
      void form.trigger("amounts");
    }
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label="Send for approval"
            disabled={!isAllowed}
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">
          {!isAllowed && (
            <Banner tone="emphasis" icon="lock-closed-outline">
              {job.pendingChangeRequestId === null
                ? "This job no longer takes change requests."
                : "The operator has not answered your last change request yet."}
            </Banner>
          )}
          <FieldPair>
            <FormTextField
              control={control}
              name="amounts.addHours"
              label="Added hours"
              placeholder="0"
              {...INPUT_PRESETS.hours}
              returnKeyType="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus("amounts.addPartsCents")}
            />
            <FormTextField
              control={control}
              name="amounts.addPartsCents"
              label="Added parts"
              placeholder="0"
              {...INPUT_PRESETS.money}
              returnKeyType="next"
              submitBehavior="submit"
              onChangeText={setPartsText}
              onSubmitEditing={() => form.setFocus("reason")}
            />
          </FieldPair>
          {job.mode === "budget" && <BudgetHoursNote />}
          <FormTextField
            control={control}
            name="reason"
            label="Reason"
            placeholder="What you found, and why it takes more time or parts"
            hint="The price changes only if the operator approves."
            multiline
          />
          <ChangePreviewCard
            job={job}
            amounts={changeAmountsSchema.safeParse(amountTexts).data ?? null}
          />
        </Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
