import { useState, type ReactElement } from "react";
import { useReceivedInvitations } from "../../api/team";
import { SignOutSheet } from "../../components/account/SignOutSheet";
import { QueryFallbackScreen, ScreenHeader } from "../../components/screen";
import { SkeletonCard } from "../../components/ui";
import { useSheet } from "../../hooks/useSheet";
import { JoinTeamScreen } from "./JoinTeamScreen";
import { RolePickScreen } from "./RolePickScreen";

/** Offers each invitation in turn, and then Role pick. A role is picked once, so it waits for the invitations. */
export function NewUserScreen(): ReactElement {
  const invitationsQuery = useReceivedInvitations();
  const signOutSheet = useSheet();
  const [skippedIds, setSkippedIds] = useState<string[]>([]);

  if (!invitationsQuery.data) {
    return (
      <>
        <QueryFallbackScreen
          header={
            <ScreenHeader
              leading="close"
              onLeadingPress={signOutSheet.openSheet}
            />
          }
          query={invitationsQuery}
          skeleton={<SkeletonCard lineCount={4} />}
        />
        <SignOutSheet scope="this_phone" {...signOutSheet.sheetProps} />
      </>
    );
  }

  const invitation = invitationsQuery.data.find(
    ({ id }) => !skippedIds.includes(id),
  );

  return invitation ? (
    <JoinTeamScreen
      key={invitation.id}
      invitation={invitation}
      onSkip={() => setSkippedIds([...skippedIds, invitation.id])}
    />
  ) : (
    <RolePickScreen />
  );
}
