import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { usePickRole } from "../../session/auth";
import { SignOutSheet } from "../../components/account/SignOutSheet";
import { FormTextField } from "../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../components/form/input-presets";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../components/screen";
import { Button, Column, FieldMessage, OptionCard } from "../../components/ui";
import { useSheet } from "../../hooks/useSheet";
import { nameSchema } from "../../components/form/field-schemas";
import { AuthIntro } from "./AuthIntro";

const ROLE_OPTIONS = [
  {
    value: "operator",
    icon: "airplane",
    tone: "accent",
    title: "Operator",
    subtitle: "I own or operate aircraft",
  },
  {
    value: "mechanic",
    icon: "construct",
    tone: "info",
    title: "Mechanic",
    subtitle: "I hold an A&P certificate",
  },
] as const;

const roleFormSchema = z.object({
  role: z.enum(["operator", "mechanic"], "Pick operator or mechanic"),
  displayName: nameSchema,
});

export function RolePickScreen(): ReactElement {
  const pickRole = usePickRole();
  const signOutSheet = useSheet();
  const form = useForm({
    resolver: zodResolver(roleFormSchema),
    defaultValues: { displayName: "" },
  });
  const { field: roleField, fieldState: roleState } = useController({
    control: form.control,
    name: "role",
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    pickRole.mutateAsync,
    { displayName: "displayName" },
  );

  return (
    <Screen
      header={
        <ScreenHeader leading="close" onLeadingPress={signOutSheet.openSheet} />
      }
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button label="Continue" isBusy={isSubmitting} onPress={submitForm} />
        </>
      }
    >
      <ScrollContent>
        <AuthIntro icon="person-outline" title="Pick your role">
          You choose once. To use both roles, sign up with a second email
          address.
        </AuthIntro>

        <Column role="radiogroup" aria-label="Role">
          {ROLE_OPTIONS.map(({ value, ...content }) => (
            <OptionCard
              key={value}
              {...content}
              isSelected={roleField.value === value}
              onSelect={() => roleField.onChange(value)}
            />
          ))}
        </Column>
        <FieldMessage error={roleState.error?.message} />

        <FormTextField
          control={form.control}
          name="displayName"
          label={
            roleField.value === "operator"
              ? "Your name or company"
              : "Your name"
          }
          hint="The people you work with see this name."
          {...INPUT_PRESETS.name}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      </ScrollContent>
      <SignOutSheet scope="this_phone" {...signOutSheet.sheetProps} />
    </Screen>
  );
}
