import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { SessionUser } from "../../actor.ts";
import { sessions } from "../../db/schema/auth.ts";
import type { PushTokenRequest } from "./schemas.ts";

export async function removePushToken(
  db: Database,
  pushToken: string,
): Promise<void> {
  await db
    .update(sessions)
    .set({ pushToken: null, pushPlatform: null })
    .where(eq(sessions.pushToken, pushToken));
}

/** A push token belongs to one session, so registering it removes it from any other. */
export function setPushToken(
  context: ServerContext,
  user: SessionUser,
  { token: pushToken, platform }: PushTokenRequest,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    if (pushToken !== null) {
      // A new token has no row to lock, and concurrent registrations would violate its unique index.
      await db.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`,
      );
      await removePushToken(db, pushToken);
    }

    await db
      .update(sessions)
      .set({ pushToken, pushPlatform: platform ?? null })
      .where(eq(sessions.id, user.sessionId));
  });
}
