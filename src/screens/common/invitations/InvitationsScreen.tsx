import type { ReactElement } from "react";
import { useReceivedInvitations } from "../../../api/team";
import {
  QueryFallback,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { SkeletonCard, StateMessage } from "../../../components/ui";
import { ReceivedInvitationCard } from "./ReceivedInvitationCard";

/** For a user who already has a role. */
export function InvitationsScreen(): ReactElement {
  const invitationsQuery = useReceivedInvitations();
  const invitations = invitationsQuery.data;

  return (
    <Screen header={<ScreenHeader title="Team invitations" />}>
      <ScrollContent onRefresh={invitationsQuery.refetch}>
        {!invitations && (
          <QueryFallback
            query={invitationsQuery}
            skeleton={<SkeletonCard lineCount={4} />}
          />
        )}
        {invitations?.length === 0 && (
          <StateMessage
            icon="mail-open-outline"
            title="No open invitations"
            message="If yours expired or was withdrawn, ask the team's manager for a new one."
          />
        )}
        {invitations?.map((invitation) => (
          <ReceivedInvitationCard key={invitation.id} invitation={invitation} />
        ))}
      </ScrollContent>
    </Screen>
  );
}
