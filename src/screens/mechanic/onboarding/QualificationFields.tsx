import type { ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import type { Qualification } from "../../../api/generated";
import {
  createDocumentValues,
  findDocument,
  type DocumentValues,
} from "../../../components/mechanic/document-schema";
import { DocumentFields } from "../../../components/mechanic/DocumentFields";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import { QualificationCheckboxes } from "../../../components/mechanic/QualificationCheckboxes";
import {
  Card,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import type { ApplicationFormMethods } from "./application-schema";

interface QualificationFieldsProps {
  form: ApplicationFormMethods;
  /** These were sent earlier, so the form asks for no document. */
  declaredQualifications: Qualification[];
}

export function QualificationFields({
  form,
  declaredQualifications,
}: QualificationFieldsProps): ReactElement {
  const { control } = form;
  const qualificationsField = useController({
    control,
    name: "qualifications",
  }).field;
  const documentsField = useController({
    control,
    name: "qualificationDocuments",
  }).field;
  const { errors } = useFormState({ control });
  const documents = documentsField.value ?? [];

  function changeQualifications(qualifications: Qualification[]): void {
    qualificationsField.onChange(qualifications);
    documentsField.onChange(
      qualifications
        .filter((item) => !declaredQualifications.includes(item))
        .map(
          (item) => findDocument(documents, item) ?? createDocumentValues(item),
        ),
    );
  }

  // An upload reports its key later, so this reads the form's current values.
  function changeDocument(
    qualification: Qualification,
    changes: Partial<DocumentValues>,
  ): void {
    documentsField.onChange(
      form
        .getValues("qualificationDocuments")
        ?.map((document) =>
          document.qualification === qualification
            ? { ...document, ...changes }
            : document,
        ),
    );
  }

  return (
    <>
      <Column gap="sm">
        <SectionLabel>Qualifications (optional)</SectionLabel>
        <Card>
          <QualificationCheckboxes
            value={qualificationsField.value}
            onChange={changeQualifications}
          />
        </Card>
        <FieldMessage hint="Each needs its document, and counts once dispatch has approved it." />
      </Column>
      {documents.map((document, index) => (
        <Column key={document.qualification} gap="sm">
          <SectionLabel>
            {QUALIFICATION_TEXTS[document.qualification].label}
          </SectionLabel>
          <DocumentFields
            values={document}
            errors={errors.qualificationDocuments?.[index]}
            onChange={(name, value) =>
              changeDocument(document.qualification, { [name]: value })
            }
          />
        </Column>
      ))}
    </>
  );
}
