import type { ReactElement } from "react";
import { useFormContext } from "react-hook-form";
import { z } from "zod";
import type { User, UserRole } from "../../../../api/generated";
import { allowBlank } from "../../../../components/form/field-schemas";
import { FormTextField } from "../../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../../components/form/input-presets";
import { useCurrentUser } from "../../../../session/current-user";
import { formatPhoneNumber } from "../../../../utils/text";

export const accountFormSchema = z.object({
  displayName: z.string(),
  phone: allowBlank(z.string()),
});

type AccountFormValues = z.input<typeof accountFormSchema>;

export const ACCOUNT_FIELDS_BY_API_NAME = {
  displayName: "displayName",
  phone: "phone",
} as const;

const FIELD_HINTS: Record<UserRole, AccountFormValues> = {
  operator: {
    displayName: "You or your company, as mechanics see it",
    phone: "Only dispatch and mechanics you hire see it",
  },
  mechanic: {
    displayName: "As operators see it",
    phone: "Only dispatch and operators who hire you see it",
  },
  dispatcher: {
    displayName: "Shown beside your actions in the audit log",
    phone: "Operators and mechanics never see it",
  },
};

export function getAccountFormValues({
  displayName,
  phone,
}: User): AccountFormValues {
  return { displayName, phone: phone === null ? "" : formatPhoneNumber(phone) };
}

/** Must be inside a `FormProvider` whose schema includes `accountFormSchema`. */
export function AccountFields(): ReactElement {
  const { control, setFocus } = useFormContext<AccountFormValues>();
  const { role } = useCurrentUser();
  const hints = role && FIELD_HINTS[role];

  return (
    <>
      <FormTextField
        {...INPUT_PRESETS.name}
        control={control}
        name="displayName"
        label="Name"
        hint={hints?.displayName}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("phone")}
      />
      <FormTextField
        {...INPUT_PRESETS.phone}
        control={control}
        name="phone"
        label="Phone"
        placeholder="Optional"
        hint={hints?.phone}
        returnKeyType="done"
      />
    </>
  );
}
