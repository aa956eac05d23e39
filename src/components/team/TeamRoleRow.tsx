import type { ReactElement } from "react";
import type { TeamRole } from "../../api/generated";
import { ListRow } from "../ui";
import { TEAM_ROLE_APPEARANCE } from "./team-roles";

export function TeamRoleRow({
  teamRole,
}: {
  teamRole: TeamRole;
}): ReactElement {
  const { label, icon, tone, duties } = TEAM_ROLE_APPEARANCE[teamRole];

  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={`Your role: ${label}`}
      subtitle={duties}
    />
  );
}
