import { and, gt } from "drizzle-orm";
import type { Authenticator } from "../../actor.ts";
import type { Clock } from "../../clock.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  isAnyOfIds,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { sessions } from "../../db/schema/auth.ts";
import { authenticateUser } from "./authenticate-user.ts";

const activeSessionsQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ sessionIds: string[]; now: Date }>) =>
    db
      .select({ id: sessions.id })
      .from(sessions)
      .where(
        and(
          isAnyOfIds(sessions.id, placeholder("sessionIds")),
          gt(sessions.expiresAt, placeholder("now")),
        ),
      )
      .prepare("list_active_sessions"),
);

export function createAuthenticator(db: Database, clock: Clock): Authenticator {
  return {
    authenticateUser: (token, allowedRoles) =>
      authenticateUser({ db, clock }, token, allowedRoles),

    async listActiveSessionIds(sessionIds) {
      const activeSessions = await activeSessionsQuery(db).execute({
        sessionIds,
        now: clock.now(),
      });
      return activeSessions.map((session) => session.id);
    },
  };
}
