import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { ReceivedInvitation } from "../../api/generated";
import { SignOutSheet } from "../../components/account/SignOutSheet";
import { nameSchema } from "../../components/form/field-schemas";
import { FormTextField } from "../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../components/form/input-presets";
import { useFormSubmission } from "../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../components/screen";
import { InvitationCard } from "../../components/team/InvitationCard";
import { Button, TextButton } from "../../components/ui";
import { useSheet } from "../../hooks/useSheet";
import { useAcceptInvitation } from "../../session/membership-change";
import { AuthIntro } from "./AuthIntro";

const joinFormSchema = z.object({ displayName: nameSchema });

interface JoinTeamScreenProps {
  invitation: ReceivedInvitation;
  onSkip: () => void;
}

export function JoinTeamScreen({
  invitation,
  onSkip,
}: JoinTeamScreenProps): ReactElement {
  const acceptInvitation = useAcceptInvitation(invitation.id);
  const signOutSheet = useSheet();
  const form = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { displayName: "" },
  });
  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    acceptInvitation.mutateAsync,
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
          <Button
            label="Join team"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <AuthIntro icon="people-outline" title="You are invited">
          Join to see your team’s jobs and aircraft.
        </AuthIntro>
        <InvitationCard invitation={invitation} />
        <FormTextField
          control={form.control}
          name="displayName"
          label="Your name"
          hint="Your team and its mechanics see this name."
          {...INPUT_PRESETS.name}
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
        <TextButton label="Continue without joining" onPress={onSkip} />
      </ScrollContent>
      <SignOutSheet scope="this_phone" {...signOutSheet.sheetProps} />
    </Screen>
  );
}
