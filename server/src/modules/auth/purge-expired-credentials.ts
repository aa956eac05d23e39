import { lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { sessions, signInCodes } from "../../db/schema/auth.ts";

export async function purgeExpiredCredentials({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, clock.now()));
  await db.delete(sessions).where(lte(sessions.expiresAt, clock.now()));
}
