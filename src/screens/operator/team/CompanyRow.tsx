import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { Account } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { useUpdateCompany } from "../../../api/team";
import { pickEditedFields } from "../../../components/form/edited-fields";
import {
  allowBlank,
  createTextSchema,
  nameSchema,
} from "../../../components/form/field-schemas";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ListRow, Sheet } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

const companyFormSchema = z.object({
  companyName: allowBlank(nameSchema),
  billingAddress: allowBlank(
    createTextSchema(LIMITS.billingAddressLength, "Enter an address"),
  ),
});

interface CompanyRowProps {
  account: Account;
  isEditable: boolean;
}

export function CompanyRow({
  account: { companyName, billingAddress },
  isEditable,
}: CompanyRowProps): ReactElement {
  const updateCompany = useUpdateCompany();
  const { openSheet, sheetProps } = useSheet();
  const form = useForm({
    resolver: zodResolver(companyFormSchema),
    values: {
      companyName: companyName ?? "",
      billingAddress: billingAddress ?? "",
    },
    resetOptions: { keepDirtyValues: true },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await updateCompany.mutateAsync(
        pickEditedFields({ companyName, billingAddress }, values),
      );
      sheetProps.onClose();
    },
    { companyName: "companyName", billingAddress: "billingAddress" },
  );

  return (
    <>
      <ListRow
        icon="business-outline"
        title={companyName ?? "Company details"}
        subtitle={billingAddress ?? "No billing address yet"}
        onPress={isEditable ? openSheet : undefined}
      />
      <Sheet {...sheetProps} title="Company details">
        <FormTextField
          {...INPUT_PRESETS.name}
          autoComplete="organization"
          control={form.control}
          name="companyName"
          label="Company name"
          hint="Mechanics see it on your jobs."
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus("billingAddress")}
        />
        <FormTextField
          autoComplete="street-address"
          autoCapitalize="words"
          control={form.control}
          name="billingAddress"
          label="Billing address"
          hint="It is printed on your invoices."
          multiline
        />
        <RequestErrorBanner error={submitError} onRetry={submitForm} />
        <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
      </Sheet>
    </>
  );
}
