import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { PhotoField } from "../../../components/photo/PhotoField";
import { Column, FieldMessage, SectionLabel } from "../../../components/ui";
import type { ApplicationControl } from "./application-schema";

const PHOTO_FIELD_PROPS = {
  idDocKey: {
    label: "Government ID",
    hint: "The front, with all four corners",
    icon: "id-card-outline",
    camera: "camera",
  },
  selfieKey: {
    label: "Selfie",
    hint: "Your face, in good light",
    icon: "person-outline",
    camera: "front_camera",
  },
} as const;

interface IdentityPhotoFieldProps {
  control: ApplicationControl;
  name: keyof typeof PHOTO_FIELD_PROPS;
}

function IdentityPhotoField({
  control,
  name,
}: IdentityPhotoFieldProps): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const [isUploadPending, setIsUploadPending] = useState(false);

  return (
    <PhotoField
      {...PHOTO_FIELD_PROPS[name]}
      isIdentityDocument
      value={field.value}
      onChange={field.onChange}
      onPendingChange={setIsUploadPending}
      error={
        fieldState.error && isUploadPending
          ? "Wait for this photo to upload"
          : fieldState.error?.message
      }
    />
  );
}

interface IdentityFieldsProps {
  control: ApplicationControl;
  onFocusField: (name: "certNumber") => void;
}

export function IdentityFields({
  control,
  onFocusField,
}: IdentityFieldsProps): ReactElement {
  return (
    <>
      <Column gap="sm">
        <SectionLabel>Identity</SectionLabel>
        <IdentityPhotoField control={control} name="idDocKey" />
        <IdentityPhotoField control={control} name="selfieKey" />
        <FieldMessage hint="Only you and dispatch can see these photos." />
      </Column>
      <FormTextField
        control={control}
        name="legalName"
        label="Legal name"
        placeholder="As it appears on your ID"
        {...INPUT_PRESETS.name}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => onFocusField("certNumber")}
      />
      <FormTextField
        control={control}
        name="certNumber"
        label="Certificate number"
        placeholder="From your A&P certificate"
        {...INPUT_PRESETS.identifier}
        returnKeyType="done"
      />
    </>
  );
}
