import type { ReactElement } from "react";
import type { Member } from "../../../api/generated";
import {
  formatMemberName,
  TEAM_ROLE_APPEARANCE,
} from "../../../components/team/team-roles";
import { Avatar, ListRow, StatusBadge } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { id: viewerId } = useCurrentUser();
  const { label, tone } = TEAM_ROLE_APPEARANCE[member.teamRole];

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={formatMemberName(member, viewerId)}
      subtitle={member.email ?? undefined}
      isSubtitleOneLine
      detail={<StatusBadge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
