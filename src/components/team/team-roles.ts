import type { Member, TeamRole } from "../../api/generated";
import type { Tone } from "../../theme";
import type { IconName } from "../ui";

interface TeamRoleAppearance {
  label: string;
  icon: IconName;
  tone: Tone;
  duties: string;
}

export const TEAM_ROLES: TeamRole[] = ["manager", "crew", "billing"];

export const TEAM_ROLE_APPEARANCE: Record<TeamRole, TeamRoleAppearance> = {
  manager: {
    label: "Manager",
    icon: "key-outline",
    tone: "accent",
    duties: "Hires, approves changes, pays and runs the team",
  },
  crew: {
    label: "Crew",
    icon: "airplane-outline",
    tone: "info",
    duties: "Asks for quotes, chats and meets the mechanic",
  },
  billing: {
    label: "Billing",
    icon: "card-outline",
    tone: "success",
    duties: "Pays and exports statements",
  },
};

export function formatMemberName(member: Member, viewerId: string): string {
  return member.userId === viewerId
    ? `${member.displayName} (you)`
    : member.displayName;
}
