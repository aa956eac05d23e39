import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useController, useForm } from "react-hook-form";
import { z } from "zod";
import { LIMITS } from "../../../api/generated/limits";
import { useInviteMember } from "../../../api/team";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { RequestErrorBanner } from "../../../components/screen";
import { TEAM_ROLES } from "../../../components/team/team-roles";
import { TeamRolePicker } from "../../../components/team/TeamRolePicker";
import { Button, Sheet } from "../../../components/ui";
import type { SheetState } from "../../../hooks/useSheet";

const inviteFormSchema = z.object({
  email: z.string().trim().min(1, "Enter their email address"),
  teamRole: z.enum(TEAM_ROLES),
});

/** Closing the sheet keeps what was typed for the next time that it opens. */
export function InviteSheet(
  sheetProps: SheetState["sheetProps"],
): ReactElement {
  const inviteMember = useInviteMember();
  const form = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: "", teamRole: "crew" as const },
  });
  const { field: roleField } = useController({
    control: form.control,
    name: "teamRole",
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await inviteMember.mutateAsync(values);
      sheetProps.onClose();
      form.resetField("email");
      form.resetField("teamRole");
    },
    { email: "email" },
  );

  return (
    <Sheet {...sheetProps} title="Invite someone">
      <FormTextField
        {...INPUT_PRESETS.email}
        autoComplete="off"
        control={form.control}
        name="email"
        label="Their email"
        placeholder="name@example.com"
        hint={`They sign in with it within ${LIMITS.invitationLifetimeDays} days to join.`}
        returnKeyType="done"
      />
      <TeamRolePicker
        selectedRole={roleField.value}
        onSelect={roleField.onChange}
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
      <Button
        label="Send invitation"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </Sheet>
  );
}
