import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useRequestCode } from "../../session/auth";
import { FormTextField } from "../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../components/form/input-presets";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../components/screen";
import { Button } from "../../components/ui";
import type { ScreenProps } from "../../navigation/routes";
import { AuthIntro } from "./AuthIntro";
import { PolicyNotice } from "./PolicyNotice";

const emailFormSchema = z.object({
  email: z.string().trim().toLowerCase(),
});

export function EmailScreen({
  navigation,
}: ScreenProps<"Email">): ReactElement {
  const requestCode = useRequestCode();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: "" },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async ({ email }) => {
      await requestCode.mutateAsync({ email });
      navigation.navigate("Code", { email });
    },
    { email: "email" },
  );

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <Button label="Send code" isBusy={isSubmitting} onPress={submitForm} />
      }
    >
      <ScrollContent>
        <AuthIntro icon="mail-outline" title="Sign in or sign up">
          We email you a 6-digit code. There is no password to remember.
        </AuthIntro>
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          placeholder="name@example.com"
          {...INPUT_PRESETS.email}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={submitForm}
        />
        <RequestErrorBanner error={submitError} onRetry={submitForm} />
        <PolicyNotice />
      </ScrollContent>
    </Screen>
  );
}
