import type { ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { FormTextField } from "../../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../../components/form/input-presets";
import {
  Button,
  FieldMessage,
  ListRow,
  Sheet,
  Text,
} from "../../../../components/ui";
import { useSheet } from "../../../../hooks/useSheet";
import { useCurrentUser } from "../../../../session/current-user";
import { formatPhoneNumber, joinDetails } from "../../../../utils/text";
import type { FormSectionProps } from "../post-job-schema";

const PRIVACY_NOTICE = "Shown only to the mechanic you hire";
const FIELD_NAMES = ["accessNote", "contactPhone"] as const;

export function AccessRow({ form, values }: FormSectionProps): ReactElement {
  const { id: userId, phone } = useCurrentUser();
  const { openSheet, sheetProps } = useSheet();
  const { errors } = useFormState({ control: form.control, name: FIELD_NAMES });
  // Without a phone in the profile, the step itself asks for one.
  const hasPhoneField = phone !== null;
  const title = hasPhoneField ? "Access and contact" : "Access";
  const summary = joinDetails(
    values.accessNote.trim() !== "" && "Note added",
    hasPhoneField && values.contactPhone.trim() !== "" && "Phone added",
  );

  async function closeIfValid(): Promise<void> {
    if (
      await form.trigger(hasPhoneField ? FIELD_NAMES : "accessNote", {
        shouldFocus: true,
      })
    ) {
      sheetProps.onClose();
    }
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title={title}
        subtitle={summary || PRIVACY_NOTICE}
        onPress={openSheet}
      />
      {!sheetProps.isOpen && (
        <FieldMessage
          error={
            errors.accessNote?.message ??
            (hasPhoneField ? errors.contactPhone?.message : undefined)
          }
        />
      )}

      <Sheet {...sheetProps} title={title}>
        <Text color="secondary">Optional. {PRIVACY_NOTICE}.</Text>
        <FormTextField
          control={form.control}
          name="accessNote"
          label="How to reach the aircraft"
          placeholder="Hangar, FBO, gate code, who to ask for"
          multiline
        />
        {hasPhoneField && (
          <FormTextField
            {...INPUT_PRESETS.phone}
            control={form.control}
            name="contactPhone"
            label="Contact phone"
            hint={
              (values.onSiteUserId ?? userId) === userId
                ? `Leave it blank to use ${formatPhoneNumber(phone)} from your profile.`
                : "Leave it blank to use the number of the person at the aircraft."
            }
            onSubmitEditing={closeIfValid}
          />
        )}
        <Button label="Done" onPress={closeIfValid} />
      </Sheet>
    </>
  );
}
