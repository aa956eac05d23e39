import { and, eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import { sessions } from "../../db/schema/auth.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

/** A command-line process has no emitter. Each server's session check closes the sockets. */
async function expireSessions(
  db: Database,
  userId: string,
  now: Date,
): Promise<void> {
  await db
    .update(sessions)
    .set({ expiresAt: now, pushToken: null })
    .where(eq(sessions.userId, userId));
}

/** Repeating it for a dispatcher's `email` only sets `displayName`. */
export function createDispatcher(
  db: Database,
  { email, displayName }: { email: string; displayName: string },
  now: Date,
): Promise<UserRow> {
  return db.transaction(async (transactionDb) => {
    const user = getFirstRow(
      await transactionDb
        .insert(users)
        .values({ email, displayName, role: "dispatcher", createdAt: now })
        .onConflictDoUpdate({ target: users.email, set: { displayName } })
        .returning(),
    );
    if (user.role === "dispatcher") {
      return user;
    }

    if (user.role !== null) {
      throw createConflictError(
        "role_already_picked",
        `${email} already has the role ${user.role}. Use another address.`,
      );
    }

    // Sessions from before the promotion last longer than a dispatcher's may.
    await expireSessions(transactionDb, user.id, now);
    return getFirstRow(
      await transactionDb
        .update(users)
        .set({ role: "dispatcher" })
        .where(eq(users.id, user.id))
        .returning(),
    );
  });
}

/** Keeps `displayName` for the audit log. The address can sign up again as a new user. */
export function removeDispatcher(
  db: Database,
  email: string,
  now: Date,
): Promise<void> {
  return db.transaction(async (transactionDb) => {
    const [dispatcher] = await transactionDb
      .update(users)
      .set({ email: null, phone: null, deletedAt: now })
      .where(and(eq(users.email, email), eq(users.role, "dispatcher")))
      .returning({ id: users.id });
    if (!dispatcher) {
      throw createNotFoundError(`Dispatcher ${email}`);
    }

    await expireSessions(transactionDb, dispatcher.id, now);
  });
}
