import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Job, Price } from "../../../api/generated";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Banner, Button, Column } from "../../../components/ui";
import { enqueueEntry } from "../../../outbox/outbox-store";
import { AmountFields } from "./AmountFields";
import {
  createAmountsSchema,
  createChangeRequestSchema,
  type ChangeRequestValues,
} from "./change-request-schema";
import { ChangePhotosField } from "./ChangePhotosField";
import { NewTotalRow } from "./NewTotalRow";

const EMPTY_VALUES: ChangeRequestValues = {
  amounts: { direction: "add", hours: "", calloutCents: "", lines: [] },
  reason: "",
  photoFileNames: [],
};

interface ChangeRequestFormProps {
  job: Job;
  price: Price;
  header: ReactElement;
  onQueued: () => void;
}

export function ChangeRequestForm({
  job,
  price,
  header,
  onQueued,
}: ChangeRequestFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(createChangeRequestSchema(price)),
    defaultValues: EMPTY_VALUES,
  });
  const { control, formState } = form;
  const amountValues = useWatch({ control, name: "amounts" });
  const isAllowed = job.allowedActions.includes("request_change");

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async ({ amounts, reason, photoFileNames }) => {
      await enqueueEntry(job.id, {
        type: "change_request",
        ...amounts,
        addPartsCents: 0,
        reason,
        photos: photoFileNames.map((fileName) => ({
          fileName,
          photoKey: null,
        })),
      });
      onQueued();
    },
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <NewTotalRow
            job={job}
            currentTotalCents={price.totalCents}
            amounts={
              createAmountsSchema(price).safeParse(amountValues).data ?? null
            }
          />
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
          <AmountFields form={form} isBudget={job.mode === "budget"} />
          <FormTextField
            control={control}
            name="reason"
            label="Reason"
            placeholder="What you found, and why the price changes"
            multiline
          />
          <ChangePhotosField form={form} />
        </Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
