import { useState, type ReactElement } from "react";
import type { Account, Member } from "../../../api/generated";
import { useHasPermission } from "../../../api/permissions";
import { useAccount } from "../../../api/team";
import {
  DrawerHeader,
  QueryFallbackScreen,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  Card,
  ListRow,
  RowGroup,
  SectionLabel,
  SkeletonRows,
} from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import { useCurrentUser } from "../../../session/current-user";
import { formatCount, joinDetails } from "../../../utils/text";
import { CompanyRow } from "./CompanyRow";
import { InvitationRow } from "./InvitationRow";
import { InviteSheet } from "./InviteSheet";
import { LeaveTeamRow } from "./LeaveTeamRow";
import { MemberRow } from "./MemberRow";
import { MemberSheet } from "./MemberSheet";
import { RoleGuideCard } from "./RoleGuideCard";

function formatSubtitle({ companyName, members }: Account): string {
  return joinDetails(
    companyName,
    members.length === 1
      ? "Just you"
      : formatCount(members.length, "person", "people"),
  );
}

export function TeamScreen(): ReactElement {
  const accountQuery = useAccount();
  const isManager = useHasPermission("manage_account");
  const inviteSheet = useSheet();
  const [selectedUserId, setSelectedUserId] = useState<string | null>(null);
  const account = accountQuery.data;
  const title = useCurrentUser().hasTeam ? "Team" : "Company";

  if (!account) {
    return (
      <QueryFallbackScreen
        header={<DrawerHeader title={title} />}
        query={accountQuery}
        skeleton={<SkeletonRows rowCount={4} />}
      />
    );
  }

  const { members, invitations } = account;
  const hasTeam = members.length > 1;
  const selectedMember = members.find(
    ({ userId }) => userId === selectedUserId,
  );

  function renderMember(member: Member): ReactElement {
    return (
      <MemberRow
        key={member.userId}
        member={member}
        onPress={isManager ? () => setSelectedUserId(member.userId) : undefined}
      />
    );
  }

  return (
    <Screen
      header={<DrawerHeader title={title} subtitle={formatSubtitle(account)} />}
      footer={
        isManager && (
          <Button
            label="Invite someone"
            icon="person-add-outline"
            onPress={inviteSheet.openSheet}
          />
        )
      }
    >
      <ScrollContent onRefresh={accountQuery.refetch}>
        {hasTeam ? (
          <RowGroup>{members.map(renderMember)}</RowGroup>
        ) : (
          <Card>
            <ListRow
              icon="people-outline"
              tone="info"
              title="Work with others?"
              subtitle="Give each pilot or bookkeeper a sign-in of their own. Everyone sees the same jobs and aircraft."
            />
          </Card>
        )}

        {invitations.length > 0 && (
          <>
            <SectionLabel>Invited</SectionLabel>
            <RowGroup>
              {invitations.map((invitation) => (
                <InvitationRow key={invitation.id} invitation={invitation} />
              ))}
            </RowGroup>
          </>
        )}

        {hasTeam && <RoleGuideCard />}
        <RowGroup>
          <CompanyRow account={account} isEditable={isManager} />
          {hasTeam && <LeaveTeamRow />}
        </RowGroup>
      </ScrollContent>

      <InviteSheet {...inviteSheet.sheetProps} />
      {selectedMember && (
        <MemberSheet
          key={selectedMember.userId}
          member={selectedMember}
          onClose={() => setSelectedUserId(null)}
        />
      )}
    </Screen>
  );
}
