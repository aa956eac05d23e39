import { and, eq, gt, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { ApiError } from "../../errors.ts";
import { hashText } from "../../utils/hash.ts";
import { users, type UserRole } from "../../db/schema/users.ts";
import { sessions } from "../../db/schema/auth.ts";

/** The user on whose behalf a command or query runs. */
export interface Actor {
  id: string;
  role: UserRole | null;
}

export interface SessionUser extends Actor {
  sessionId: string;
}

/** "any" includes a user who has not picked a role. */
export type AllowedRoles = UserRole[] | "any";

const sessionUserQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id, role: users.role, sessionId: sessions.id })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder("tokenHash")),
        gt(sessions.expiresAt, sql.placeholder("now")),
      ),
    )
    .prepare("find_session_user"),
);

export function createUnauthenticatedError(): ApiError {
  return new ApiError({
    status: 401,
    code: "unauthenticated",
    title: "Sign in to continue",
  });
}

export async function authenticateUser(
  { db, clock }: ServerContext,
  token: unknown,
  allowedRoles: AllowedRoles,
): Promise<SessionUser> {
  if (typeof token !== "string") {
    throw createUnauthenticatedError();
  }

  const [user] = await sessionUserQuery(db).execute({
    tokenHash: hashText(token),
    now: clock.now(),
  });
  if (!user) {
    throw createUnauthenticatedError();
  }

  if (
    allowedRoles !== "any" &&
    !allowedRoles.some((role) => role === user.role)
  ) {
    throw new ApiError({
      status: 403,
      code: "wrong_role",
      title: "This is not available for your account",
      message: `user ${user.id} has role ${user.role}, expected ${allowedRoles.join(" or ")}`,
    });
  }

  return user;
}
