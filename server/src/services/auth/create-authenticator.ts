import { and, gt, sql } from "drizzle-orm";
import type { Authenticator } from "../../actor.ts";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import { sessions } from "../../db/schema/auth.ts";
import { authenticateUser } from "./authenticate-user.ts";

export function createAuthenticator(db: Database, clock: Clock): Authenticator {
  return {
    authenticateUser: (token, allowedRoles, permission) =>
      authenticateUser({ db, clock }, token, allowedRoles, permission),

    async listActiveSessionIds(sessionIds) {
      const activeSessions = await db
        .select({ id: sessions.id })
        .from(sessions)
        .where(
          and(
            // One array parameter, because a process can hold more sockets than a statement can have parameters.
            sql`${sessions.id} = any(${sql.param(sessionIds)})`,
            gt(sessions.expiresAt, clock.now()),
          ),
        );

      return activeSessions.map((session) => session.id);
    },
  };
}
