export type ActorRole = "operator" | "mechanic" | "dispatcher";

/** The user on whose behalf a command or query runs. */
export interface Actor {
  id: string;
  role: ActorRole | null;
  /** The operator account that the user acts for. Null unless `role` is "operator". */
  accountId: string | null;
}

export interface SessionUser extends Actor {
  sessionId: string;
}

/** "any" includes a user who has not picked a role. */
export type AllowedRoles = ActorRole[] | "any";

/** How routes and sockets identify their caller. `startServer` supplies the implementation. */
export interface Authenticator {
  /** Throws a 401 `ApiError` unless `token` belongs to an active session, and a 403 for another role. */
  authenticateUser(
    token: unknown,
    allowedRoles: AllowedRoles,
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
