import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useFormSubmission } from "../../../../components/form/useFormSubmission";
import { useCurrentUser } from "../../../../session/current-user";
import {
  ACCOUNT_FIELDS_BY_API_NAME,
  AccountFields,
  accountFormSchema,
  getAccountFormValues,
} from "./AccountFields";
import { ProfileFormLayout } from "./ProfileFormLayout";
import { useSaveAccountFields } from "./useSaveAccountFields";

export function AccountForm(): ReactElement {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const saveAccountFields = useSaveAccountFields();
  const form = useForm({
    resolver: zodResolver(accountFormSchema),
    defaultValues: getAccountFormValues(user),
  });

  const submission = useFormSubmission(
    form,
    async (values) => {
      await saveAccountFields(values);
      navigation.goBack();
    },
    ACCOUNT_FIELDS_BY_API_NAME,
  );

  return (
    <FormProvider {...form}>
      <ProfileFormLayout
        submission={submission}
        isDirty={form.formState.isDirty}
      >
        <AccountFields />
      </ProfileFormLayout>
    </FormProvider>
  );
}
