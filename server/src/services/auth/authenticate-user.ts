import { and, eq, gt } from "drizzle-orm";
import type { AllowedRoles, SessionUser, TeamPermission } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { ApiError } from "../../errors.ts";
import { hashText } from "../../utils/hash.ts";
import { users } from "../../db/schema/users.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { sessions } from "../../db/schema/auth.ts";
import { assertPermission } from "../../domain/accounts/team-permissions.ts";

const sessionUserQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ tokenHash: string; now: Date }>) =>
    db
      .select({
        id: users.id,
        role: users.role,
        accountId: accountMembers.accountId,
        teamRole: accountMembers.teamRole,
        sessionId: sessions.id,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(accountMembers, eq(accountMembers.userId, users.id))
      .where(
        and(
          eq(sessions.tokenHash, placeholder("tokenHash")),
          gt(sessions.expiresAt, placeholder("now")),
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
  { db, clock }: Pick<ServerContext, "db" | "clock">,
  token: unknown,
  allowedRoles: AllowedRoles,
  permission?: TeamPermission,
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

  if (permission) {
    assertPermission(user, permission);
  }

  return user;
}
