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

const TITLE = "Access and contact";
const PRIVACY_NOTICE = "Shown only to the mechanic you hire";
const FIELD_NAMES = ["accessNote", "contactPhone"] as const;

export function AccessRow({ form, values }: FormSectionProps): ReactElement {
  const { phone } = useCurrentUser();
  const { openSheet, sheetProps } = useSheet();
  const { errors } = useFormState({ control: form.control, name: FIELD_NAMES });
  const summary = joinDetails(
    values.accessNote.trim() !== "" && "Note added",
    values.contactPhone.trim() !== "" && "Phone added",
  );

  async function closeIfValid(): Promise<void> {
    if (await form.trigger(FIELD_NAMES, { shouldFocus: true })) {
      sheetProps.onClose();
    }
  }

  return (
    <>
      <ListRow
        icon="key-outline"
        title={TITLE}
        subtitle={summary || PRIVACY_NOTICE}
        onPress={openSheet}
      />
      {!sheetProps.isOpen && (
        <FieldMessage
          error={(errors.accessNote ?? errors.contactPhone)?.message}
        />
      )}

      <Sheet {...sheetProps} title={TITLE}>
        <Text color="secondary">{PRIVACY_NOTICE}. Both are optional.</Text>
        <FormTextField
          control={form.control}
          name="accessNote"
          label="How to reach the aircraft"
          placeholder="Hangar, FBO, gate code, who to ask for"
          multiline
        />
        <FormTextField
          {...INPUT_PRESETS.phone}
          control={form.control}
          name="contactPhone"
          label="Contact phone"
          hint={
            phone === null
              ? undefined
              : `Leave it blank to use ${formatPhoneNumber(phone)} from your profile.`
          }
          onSubmitEditing={closeIfValid}
        />
        <Button label="Done" onPress={closeIfValid} />
      </Sheet>
    </>
  );
}
