import type { ReactElement } from "react";
import type { Invitation } from "../../../api/generated";
import { useRevokeInvitation } from "../../../api/team";
import { RequestErrorBanner } from "../../../components/screen";
import { describeExpiry } from "../../../components/team/describe-expiry";
import { TEAM_ROLE_APPEARANCE } from "../../../components/team/team-roles";
import { ConfirmSheet, IconButton, ListRow } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useSheet } from "../../../hooks/useSheet";
import { joinDetails } from "../../../utils/text";

export function InvitationRow({
  invitation,
}: {
  invitation: Invitation;
}): ReactElement {
  const { id, email, teamRole, expiresAt } = invitation;
  const nowMs = useCurrentTime();
  const revokeInvitation = useRevokeInvitation(id);
  const { openSheet, sheetProps } = useSheet();

  function submitRevocation(): void {
    revokeInvitation.mutate(undefined, { onSuccess: sheetProps.onClose });
  }

  return (
    <>
      <ListRow
        icon="mail-outline"
        title={email}
        subtitle={joinDetails(
          TEAM_ROLE_APPEARANCE[teamRole].label,
          describeExpiry(expiresAt, nowMs),
        )}
        trailing={
          <IconButton
            icon="close-circle-outline"
            color="secondary"
            label={`Revoke the invitation to ${email}`}
            onPress={openSheet}
          />
        }
      />
      <ConfirmSheet
        {...sheetProps}
        title="Revoke this invitation?"
        message={`${email} can no longer join. You can invite them again.`}
        confirmLabel="Revoke"
        dismissLabel="Keep invitation"
        isDestructive
        isBusy={revokeInvitation.isPending}
        onConfirm={submitRevocation}
      >
        <RequestErrorBanner
          error={revokeInvitation.error}
          onRetry={submitRevocation}
        />
      </ConfirmSheet>
    </>
  );
}
