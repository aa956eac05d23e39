import { lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { sessions, signInCodes } from "./tables.ts";

export async function purgeExpiredCredentials({
  db,
  clock,
  emitter,
}: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));

  const expiredSessions = await db
    .delete(sessions)
    .where(lte(sessions.expiresAt, clock.now()))
    .returning();
  for (const session of expiredSessions) {
    emitter.disconnectSession(session.userId, session.id);
  }
}
