import type { Actor, TeamPermission, TeamRole } from "../../actor.ts";
import { ApiError } from "../../errors.ts";

interface PermissionRule {
  teamRoles: TeamRole[];
  /** The title of the 403. */
  refusal: string;
}

/** What each team role may do. Every member may see the account's jobs and aircraft. */
const PERMISSION_RULES: Record<TeamPermission, PermissionRule> = {
  // Post for quotes, edit a posted job, cancel one's own posted job, report a problem.
  request_work: {
    teamRoles: ["manager", "crew"],
    refusal: "Only a manager or crew can do this",
  },
  chat: {
    teamRoles: ["manager", "crew"],
    refusal: "Only a manager or crew can use chat",
  },
  // Post or raise a budget, hire, decide a change, review, cancel any job.
  approve_work: {
    teamRoles: ["manager"],
    refusal: "Only a manager can do this",
  },
  // Pay, the card on file, statements.
  pay: {
    teamRoles: ["manager", "billing"],
    refusal: "Only a manager or billing can do this",
  },
  // Members, company details, aircraft, blocks.
  manage_account: {
    teamRoles: ["manager"],
    refusal: "Only a manager can change this",
  },
};

function listPermittedRoles(permission: TeamPermission): TeamRole[] {
  return PERMISSION_RULES[permission].teamRoles;
}

/** Permissions restrict only an account's members, so this is true for a mechanic or a dispatcher. */
export function hasPermission(
  { teamRole }: Pick<Actor, "teamRole">,
  permission: TeamPermission,
): boolean {
  return teamRole === null || listPermittedRoles(permission).includes(teamRole);
}

export function assertPermission(
  actor: Actor,
  permission: TeamPermission,
): void {
  if (!hasPermission(actor, permission)) {
    throw new ApiError({
      status: 403,
      code: "wrong_team_role",
      title: PERMISSION_RULES[permission].refusal,
      message: `user ${actor.id} with teamRole ${actor.teamRole} lacks permission ${permission}`,
    });
  }
}
