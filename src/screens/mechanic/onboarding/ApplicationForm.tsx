import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import {
  useEditApplication,
  useSubmitApplication,
} from "../../../api/mechanic-profile";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  Column,
  ConfirmSheet,
  FieldMessage,
  runAfterModalDismissal,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { ApplicationStatusBanner } from "./ApplicationStatusBanner";
import { CoverageFields } from "./CoverageFields";
import { IdentityFields } from "./IdentityFields";
import { QualificationFields } from "./QualificationFields";
import {
  DOCUMENT_FIELDS_BY_API_NAME,
  getApplicationEdits,
} from "./application-schema";
import { useApplicationForm } from "./useApplicationForm";

function getSubmitLabel(profile: MechanicProfile | null): string {
  if (!profile) {
    return "Submit application";
  }

  return profile.status === "rejected"
    ? "Resubmit application"
    : "Save changes";
}

interface ApplicationFormProps {
  header: ReactElement;
  /** Null for a first application. */
  profile: MechanicProfile | null;
  onSubmitted: () => void;
}

export function ApplicationForm({
  header,
  profile,
  onSubmitted,
}: ApplicationFormProps): ReactElement {
  const submitApplication = useSubmitApplication();
  const editApplication = useEditApplication();
  const reviewWarning = useSheet();
  const { form, initialValues, values, hasUnsavedChanges, deleteDraft } =
    useApplicationForm(profile);
  const { errors } = form.formState;

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (application) => {
      if (profile) {
        await editApplication.mutateAsync(
          getApplicationEdits(initialValues, application),
        );
      } else {
        await submitApplication.mutateAsync(application);
      }

      deleteDraft();
      onSubmitted();
    },
    {
      idDocKey: "idDocKey",
      selfieKey: "selfieKey",
      legalName: "legalName",
      certNumber: "certNumber",
      baseAirport: "baseAirport",
      ...DOCUMENT_FIELDS_BY_API_NAME,
    },
  );

  const requiresReview = profile?.fieldsRequiringReview.some(
    (name) => values[name] !== initialValues[name],
  );

  // These fields cannot take the focus, so their message can be scrolled out of view.
  const unfocusableFieldError =
    errors.idDocKey ??
    errors.selfieKey ??
    errors.baseAirport ??
    errors.qualificationDocuments;

  function confirmReturnToReview(): void {
    reviewWarning.sheetProps.onClose();
    runAfterModalDismissal(submitForm);
  }

  return (
    <Screen
      header={header}
      footer={
        <>
          <FieldMessage
            error={unfocusableFieldError && "Finish the fields marked above"}
          />
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label={getSubmitLabel(profile)}
            isBusy={isSubmitting}
            onPress={
              requiresReview
                ? form.handleSubmit(reviewWarning.openSheet)
                : submitForm
            }
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">
          {profile && <ApplicationStatusBanner profile={profile} />}
          <IdentityFields control={form.control} onFocusField={form.setFocus} />
          <CoverageFields control={form.control} />
          <QualificationFields
            form={form}
            declaredQualifications={initialValues.qualifications}
          />
        </Column>
      </ScrollContent>
      <ConfirmSheet
        {...reviewWarning.sheetProps}
        title="Get verified again?"
        message="You go off duty, your open quotes are withdrawn, and you see no jobs until dispatch approves the change."
        confirmLabel="Send for review"
        dismissLabel="Keep editing"
        isDestructive
        onConfirm={confirmReturnToReview}
      />
      <DiscardChangesSheet
        hasUnsavedChanges={hasUnsavedChanges && !isSubmitting}
        onDiscard={deleteDraft}
      />
    </Screen>
  );
}
