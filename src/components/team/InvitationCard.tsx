import type { ReactElement, ReactNode } from "react";
import type { ReceivedInvitation } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { joinDetails } from "../../utils/text";
import { Avatar, Card, Divider, ListRow } from "../ui";
import { describeExpiry } from "./describe-expiry";
import { TeamRoleRow } from "./TeamRoleRow";

interface InvitationCardProps {
  invitation: ReceivedInvitation;
  children?: ReactNode;
}

export function InvitationCard({
  invitation: { accountName, invitedByName, teamRole, expiresAt },
  children,
}: InvitationCardProps): ReactElement {
  const nowMs = useCurrentTime();

  return (
    <Card>
      <ListRow
        leading={<Avatar name={accountName} />}
        title={accountName}
        subtitle={joinDetails(
          invitedByName === accountName
            ? "Invitation"
            : `From ${invitedByName}`,
          describeExpiry(expiresAt, nowMs),
        )}
      />
      <Divider />
      <TeamRoleRow teamRole={teamRole} />
      {children}
    </Card>
  );
}
