import { useState } from "react";
import type { z } from "zod";
import { useUpdateAccount } from "../../../../api/account";
import { pickEditedFields } from "../../../../components/form/edited-fields";
import { useCurrentUser } from "../../../../session/current-user";
import { accountFormSchema, getAccountFormValues } from "./AccountFields";

type AccountValues = z.output<typeof accountFormSchema>;

/** Returns a function that sends the fields edited since the form opened or last saved them. */
export function useSaveAccountFields(): (
  values: AccountValues,
) => Promise<void> {
  const user = useCurrentUser();
  const updateAccount = useUpdateAccount();
  const [savedValues, setSavedValues] = useState(() =>
    accountFormSchema.parse(getAccountFormValues(user)),
  );

  return async function saveAccountFields({ displayName, phone }) {
    const values = { displayName, phone };

    await updateAccount.mutateAsync(pickEditedFields(savedValues, values));
    setSavedValues(values);
  };
}
