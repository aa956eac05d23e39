import type { ReactElement } from "react";
import type { ReceivedInvitation } from "../../../api/generated";
import { useDeclineInvitation } from "../../../api/team";
import { RequestErrorBanner } from "../../../components/screen";
import { InvitationCard } from "../../../components/team/InvitationCard";
import {
  Banner,
  Button,
  ButtonRow,
  ConfirmSheet,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useAcceptInvitation } from "../../../session/membership-change";

export function ReceivedInvitationCard({
  invitation,
}: {
  invitation: ReceivedInvitation;
}): ReactElement {
  const acceptInvitation = useAcceptInvitation(invitation.id);
  const declineInvitation = useDeclineInvitation(invitation.id);
  const { openSheet, sheetProps } = useSheet();

  function submitAcceptance(): void {
    acceptInvitation.mutate({});
  }

  return (
    <InvitationCard invitation={invitation}>
      {invitation.refusal !== null && (
        <Banner
          tone="emphasis"
          icon="information-circle"
          title="You cannot join"
        >
          {invitation.refusal}
        </Banner>
      )}
      <RequestErrorBanner
        error={declineInvitation.error}
        onRetry={declineInvitation.mutate}
      />
      <ButtonRow>
        <Button
          label="Decline"
          variant="secondary"
          fill
          isBusy={declineInvitation.isPending}
          onPress={declineInvitation.mutate}
        />
        {invitation.refusal === null && (
          <Button label="Join" fill onPress={openSheet} />
        )}
      </ButtonRow>

      <ConfirmSheet
        {...sheetProps}
        title={`Join ${invitation.accountName}?`}
        message="You then work in this team's account. The aircraft, card and company details that you saved for yourself are removed."
        confirmLabel="Join team"
        isBusy={acceptInvitation.isPending}
        onConfirm={submitAcceptance}
      >
        <RequestErrorBanner
          error={acceptInvitation.error}
          onRetry={submitAcceptance}
        />
      </ConfirmSheet>
    </InvitationCard>
  );
}
