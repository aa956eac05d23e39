import type { ReactElement } from "react";
import type { TeamRole } from "../../api/generated";
import { Column, OptionCard } from "../ui";
import { TEAM_ROLE_APPEARANCE, TEAM_ROLES } from "./team-roles";

interface TeamRolePickerProps {
  selectedRole: TeamRole;
  onSelect: (teamRole: TeamRole) => void;
}

export function TeamRolePicker({
  selectedRole,
  onSelect,
}: TeamRolePickerProps): ReactElement {
  return (
    <Column gap="sm" role="radiogroup" aria-label="Role">
      {TEAM_ROLES.map((teamRole) => {
        const { label, icon, tone, duties } = TEAM_ROLE_APPEARANCE[teamRole];

        return (
          <OptionCard
            key={teamRole}
            icon={icon}
            tone={tone}
            title={label}
            subtitle={duties}
            isSelected={teamRole === selectedRole}
            onSelect={() => onSelect(teamRole)}
          />
        );
      })}
    </Column>
  );
}
