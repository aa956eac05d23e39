import { randomBytes } from "node:crypto";
import type { Database } from "../../db/database.ts";
import { hashText } from "../../utils/hash.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import type { Actor } from "../../actor.ts";
import { sessions } from "../../db/schema/auth.ts";

const TOKEN_BYTES = 32;
const SESSION_LIFETIME_MS = 90 * DAY_MS;
const DISPATCHER_SESSION_LIFETIME_MS = 7 * DAY_MS;

/** Returns the session token. Only its hash is stored. */
export async function insertSession(
  db: Database,
  user: Pick<Actor, "id" | "role">,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString("base64url");
  const lifetimeMs =
    user.role === "dispatcher"
      ? DISPATCHER_SESSION_LIFETIME_MS
      : SESSION_LIFETIME_MS;

  await db.insert(sessions).values({
    userId: user.id,
    tokenHash: hashText(token),
    expiresAt: addMilliseconds(now, lifetimeMs),
  });
  return token;
}
