import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { MechanicProfile, Qualification } from "../../../api/generated";
import { useUpdateMechanicProfile } from "../../../api/mechanic-profile";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  createDocumentValues,
  documentSchema,
  findDocument,
  type DocumentValues,
} from "../../../components/mechanic/document-schema";
import { DocumentFields } from "../../../components/mechanic/DocumentFields";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  Card,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import { QualificationRow } from "./QualificationRow";
import { RemoveQualificationButton } from "./RemoveQualificationButton";

interface DocumentFormProps {
  header: ReactElement;
  profile: MechanicProfile;
  qualification: Qualification;
}

export function DocumentForm({
  header,
  profile,
  qualification,
}: DocumentFormProps): ReactElement {
  const navigation = useNavigation();
  const updateProfile = useUpdateMechanicProfile();
  const isRenewal =
    findDocument(profile.approvedDocuments, qualification) !== undefined;

  const form = useForm({
    resolver: zodResolver(documentSchema),
    defaultValues:
      findDocument(profile.pendingDocuments, qualification) ??
      createDocumentValues(qualification),
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: DocumentValues) => formValues,
  });
  const { errors, isDirty, isSubmitted } = form.formState;

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (document) => {
      await updateProfile.mutateAsync({ qualificationDocuments: [document] });
      navigation.goBack();
    },
    {
      "qualificationDocuments.0.photoKey": "photoKey",
      "qualificationDocuments.0.expiresOn": "expiresOn",
    },
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label="Send for review"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Card>
          <QualificationRow profile={profile} qualification={qualification} />
        </Card>
        <Column gap="sm">
          <SectionLabel>{isRenewal ? "Renewal" : "Your document"}</SectionLabel>
          <DocumentFields
            values={values}
            errors={errors}
            onChange={(name, value) =>
              form.setValue(name, value, {
                shouldDirty: true,
                shouldValidate: isSubmitted,
              })
            }
          />
          <FieldMessage hint="Only you and dispatch can see the photo. Operators see the date." />
        </Column>
        {(isRenewal || profile.qualifications.includes(qualification)) && (
          <RemoveQualificationButton
            qualification={qualification}
            onRemoved={() => form.reset(createDocumentValues(qualification))}
          />
        )}
      </ScrollContent>
      <DiscardChangesSheet hasUnsavedChanges={isDirty && !isSubmitting} />
    </Screen>
  );
}
