import { eq, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { stopAllSharing } from "../../services/locations/stop-all-sharing.ts";
import type { SessionUser } from "../../actor.ts";
import { sessions } from "../../db/schema/auth.ts";

/** A signed-out phone stops tracking, and can no longer switch sharing off by itself. */
function endSessions(
  context: ServerContext,
  userId: string,
  condition: SQL,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await stopAllSharing(transaction, userId);
    await transaction.db.delete(sessions).where(condition);
  });
}

export async function signOut(
  context: ServerContext,
  user: SessionUser,
): Promise<void> {
  await endSessions(context, user.id, eq(sessions.id, user.sessionId));
  context.emitter.disconnectSession(user.id, user.sessionId);
}

export async function signOutEverywhere(
  context: ServerContext,
  userId: string,
): Promise<void> {
  await endSessions(context, userId, eq(sessions.userId, userId));
  context.emitter.disconnectUser(userId);
}
