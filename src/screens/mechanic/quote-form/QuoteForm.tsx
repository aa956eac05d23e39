import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { useOfferQuote, useQuotePreview } from "../../../api/mechanic-quotes";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Button, Column, FieldMessage } from "../../../components/ui";
import { useDebouncedValue } from "../../../hooks/useDebouncedValue";
import { ArrivalField } from "./ArrivalField";
import { LabourFields } from "./LabourFields";
import { PartsLinesField } from "./PartsLinesField";
import {
  parsePreviewTerms,
  quoteFormSchema,
  type QuoteFormValues,
} from "./quote-form-schema";
import { QuotePreviewCard, QuotePreviewLine } from "./quote-preview";

interface QuoteFormProps {
  job: Job;
  header: ReactElement;
  initialValues: QuoteFormValues;
  onSent: () => void;
}

export function QuoteForm({
  job,
  header,
  initialValues,
  onSent,
}: QuoteFormProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(quoteFormSchema),
    defaultValues: initialValues,
  });
  const previewTerms = useWatch({
    control: form.control,
    compute: parsePreviewTerms,
  });
  const preview = useQuotePreview(job.id, useDebouncedValue(previewTerms));
  const offerQuote = useOfferQuote(job.id);

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (quote) => {
      await offerQuote.mutateAsync(quote);
      onSent();
    },
    { etaAt: "etaAt", partsLines: "partsLines", note: "note" },
  );

  // The arrival time cannot take the focus, so its message can be scrolled out of view.
  const arrivalError = form.formState.errors.etaAt;

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldMessage
            error={arrivalError && "Check the arrival time above"}
          />
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <QuotePreviewLine preview={preview} />
          <Button
            label="Send quote"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">
          <ArrivalField control={form.control} job={job} />
          <LabourFields control={form.control} onFocusField={form.setFocus} />
          <PartsLinesField
            control={form.control}
            onFocusField={form.setFocus}
          />
          <FormTextField
            control={form.control}
            name="note"
            label="Note (optional)"
            placeholder="Your plan, or your experience with this type"
            multiline
          />
          <QuotePreviewCard preview={preview} />
        </Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={form.formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
