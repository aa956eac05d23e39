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
import { Button, Column } from "../../../components/ui";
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
  const preview = useQuotePreview(job.id, previewTerms);
  const offerQuote = useOfferQuote(job.id);

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (quote) => {
      await offerQuote.mutateAsync(quote);
      onSent();
    },
    { etaAt: "etaAt", partsLines: "partsLines", note: "note" },
  );

  return (
    <Screen
      header={header}
      footer={
        <>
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
          <ArrivalField control={form.control} airport={job.airport} />
          <LabourFields control={form.control} onFocusField={form.setFocus} />
          <PartsLinesField control={form.control} />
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
