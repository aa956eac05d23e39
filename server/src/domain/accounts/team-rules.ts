import type { TeamRole } from "../../actor.ts";
import type { UserRole } from "../../db/schema/users.ts";

export const TEAM_ROLE_PHRASES: Record<TeamRole, string> = {
  manager: "a manager",
  crew: "crew",
  billing: "a billing member",
};

export const LAST_MANAGER_REFUSAL = {
  code: "last_manager",
  title: "A team needs a manager. Make someone else a manager first.",
} as const;

export interface InviteeState {
  role: UserRole | null;
  /** The account that the invitee belongs to now. */
  account: { hasTeam: boolean; hasJobs: boolean; isSuspended: boolean } | null;
}

interface JoinRefusal {
  code: string;
  title: string;
}

const USE_ANOTHER_ADDRESS = "Ask for an invitation to another email address.";

/** A person belongs to one account, and gives up only one that has no jobs and no other member. */
export function getJoinRefusal({
  role,
  account,
}: InviteeState): JoinRefusal | null {
  if (role === "mechanic" || role === "dispatcher") {
    return {
      code: "not_an_operator",
      title: `This email belongs to a ${role}, who cannot join an operator's team. ${USE_ANOTHER_ADDRESS}`,
    };
  }
  if (account?.hasTeam) {
    return {
      code: "already_in_team",
      title:
        "You are in another team, and a person belongs to one. Leave it first.",
    };
  }
  if (account?.hasJobs) {
    return {
      code: "account_has_jobs",
      title: `Your own account has jobs, and a person belongs to one account. ${USE_ANOTHER_ADDRESS}`,
    };
  }
  if (account?.isSuspended) {
    return {
      code: "account_suspended",
      title: "You cannot join a team while your account is suspended.",
    };
  }

  return null;
}
