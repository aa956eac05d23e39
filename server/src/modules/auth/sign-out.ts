import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import type { SessionUser } from "./authenticate-user.ts";
import { sessions } from "./tables.ts";

export async function signOut(
  { db, emitter }: ServerContext,
  user: SessionUser,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.id, user.sessionId));
  emitter.disconnectSession(user.id, user.sessionId);
}

export async function signOutEverywhere(
  { db, emitter }: ServerContext,
  userId: string,
): Promise<void> {
  await db.delete(sessions).where(eq(sessions.userId, userId));
  emitter.disconnectUser(userId);
}
