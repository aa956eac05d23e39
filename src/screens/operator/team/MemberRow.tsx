import type { ReactElement } from "react";
import type { Member } from "../../../api/generated";
import {
  formatMemberName,
  TEAM_ROLE_APPEARANCE,
} from "../../../components/team/team-roles";
import { Avatar, ListRow, StatusBadge } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { useCurrentUser } from "../../../session/current-user";
import { joinDetails } from "../../../utils/text";

interface MemberRowProps {
  member: Member;
  onPress?: () => void;
}

export function MemberRow({ member, onPress }: MemberRowProps): ReactElement {
  const { id: viewerId } = useCurrentUser();
  const { label, tone } = TEAM_ROLE_APPEARANCE[member.teamRole];
  // On a small screen the name needs the badge's width.
  const isCompact = useIsCompactWidth();

  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={formatMemberName(member, viewerId)}
      subtitle={joinDetails(isCompact && label, member.email)}
      isSubtitleOneLine
      detail={!isCompact && <StatusBadge label={label} tone={tone} />}
      onPress={onPress}
    />
  );
}
