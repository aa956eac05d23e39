export type ActorRole = "operator" | "mechanic" | "dispatcher";

export const TEAM_ROLES = ["manager", "crew", "billing"] as const;
export type TeamRole = (typeof TEAM_ROLES)[number];

/** `domain/accounts/team-permissions.ts` says which team roles have each. */
export const TEAM_PERMISSIONS = [
  "request_work",
  "chat",
  "approve_work",
  "pay",
  "manage_account",
] as const;
export type TeamPermission = (typeof TEAM_PERMISSIONS)[number];

/** The user on whose behalf a command or query runs. */
export interface Actor {
  id: string;
  role: ActorRole | null;
  /** The operator account that the user acts for. Null unless `role` is "operator". */
  accountId: string | null;
  /** Null when `accountId` is. */
  teamRole: TeamRole | null;
}

export interface SessionUser extends Actor {
  sessionId: string;
}

/** "any" includes a user who has not picked a role. */
export type AllowedRoles = ActorRole[] | "any";

/** How routes and sockets identify their caller. `startServer` supplies the implementation. */
export interface Authenticator {
  /** Throws a 401 `ApiError` unless `token` belongs to an active session, and a 403 for another role or a member without `permission`. */
  authenticateUser(
    token: unknown,
    allowedRoles: AllowedRoles,
    permission?: TeamPermission,
  ): Promise<SessionUser>;
  /** Returns those of `sessionIds` that have not ended. */
  listActiveSessionIds(sessionIds: string[]): Promise<string[]>;
}

/** For a command or query that only operators can call. */
export function getAccountId(actor: Actor): string {
  if (actor.accountId === null) {
    throw new Error(
      `user ${actor.id} with role ${actor.role} has no accountId`,
    );
  }

  return actor.accountId;
}
