import { useState, type ReactElement } from "react";
import type { FieldError } from "react-hook-form";
import { PhotoField } from "../photo/PhotoField";
import type { DocumentValues } from "./document-schema";
import { ExpiryDateField } from "./ExpiryDateField";
import { QUALIFICATION_TEXTS } from "./mechanic-labels";

interface DocumentFieldsProps {
  values: DocumentValues;
  errors?: { photoKey?: FieldError; expiresOn?: FieldError };
  onChange: (name: "photoKey" | "expiresOn", value: string | null) => void;
}

/** The photo and the expiration date of one qualification's document. */
export function DocumentFields({
  values,
  errors,
  onChange,
}: DocumentFieldsProps): ReactElement {
  const [isUploadPending, setIsUploadPending] = useState(false);

  return (
    <>
      <PhotoField
        label="Document"
        fieldId={values.qualification}
        hint={QUALIFICATION_TEXTS[values.qualification].documentHint}
        icon="document-text-outline"
        camera="camera"
        isIdentityDocument
        value={values.photoKey}
        onChange={(photoKey) => onChange("photoKey", photoKey)}
        onPendingChange={setIsUploadPending}
        error={
          errors?.photoKey && isUploadPending
            ? "Wait for this photo to upload"
            : errors?.photoKey?.message
        }
      />
      <ExpiryDateField
        value={values.expiresOn}
        onChange={(expiresOn) => onChange("expiresOn", expiresOn)}
        error={errors?.expiresOn?.message}
      />
    </>
  );
}
