import { eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { SessionUser } from "../../actor.ts";
import { sessions } from "../../db/schema/auth.ts";

/** A push token belongs to one session, so registering it removes it from any other. */
export function setPushToken(
  context: ServerContext,
  user: SessionUser,
  pushToken: string | null,
): Promise<void> {
  return runInTransaction(context, async ({ db }) => {
    if (pushToken !== null) {
      // A new token has no row to lock, and concurrent registrations would violate its unique index.
      await db.execute(
        sql`select pg_advisory_xact_lock(hashtextextended(${pushToken}, 0))`,
      );
      await db
        .update(sessions)
        .set({ pushToken: null })
        .where(eq(sessions.pushToken, pushToken));
    }

    await db
      .update(sessions)
      .set({ pushToken })
      .where(eq(sessions.id, user.sessionId));
  });
}
