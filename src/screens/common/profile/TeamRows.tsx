import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useReceivedInvitations } from "../../../api/team";
import { TEAM_ROLE_APPEARANCE } from "../../../components/team/team-roles";
import { ListRow, RowGroup } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";

/** Empty for a user who is not an operator and has no invitation. */
export function TeamRows(): ReactElement | null {
  const navigation = useNavigation();
  const { teamRole, hasTeam } = useCurrentUser();
  const invitation = useReceivedInvitations().data?.[0];

  if (teamRole === null && !invitation) {
    return null;
  }

  return (
    <RowGroup>
      {invitation && (
        <ListRow
          icon="mail-unread-outline"
          tone="emphasis"
          title="Team invitation"
          subtitle={invitation.accountName}
          onPress={() => navigation.navigate("Invitations")}
        />
      )}
      {teamRole !== null && (
        <ListRow
          icon={hasTeam ? "people-outline" : "business-outline"}
          tone="info"
          title={hasTeam ? "Team" : "Company"}
          subtitle={
            hasTeam
              ? `Your role: ${TEAM_ROLE_APPEARANCE[teamRole].label}`
              : "Billing details and invitations"
          }
          onPress={() => navigation.navigate("Drawer", { screen: "Team" })}
        />
      )}
    </RowGroup>
  );
}
