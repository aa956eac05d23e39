import { and, eq, gt, lt, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../errors.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { insertSession } from "../../services/auth/insert-session.ts";
import { getUserView, type UserView } from "../../views/users/get-user-view.ts";
import type { VerifyCodeInput } from "./schemas.ts";
import { hashCode, MAX_CODE_ATTEMPTS } from "./sign-in-code.ts";
import { signInCodes } from "../../db/schema/auth.ts";

interface Session {
  token: string;
  user: UserView;
}

/** The update locks the row, so parallel attempts are counted one at a time and a code is used once. */
async function consumeCode(
  { db, now }: Transaction,
  { email, code }: VerifyCodeInput,
): Promise<boolean> {
  const [storedCode] = await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_CODE_ATTEMPTS),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning();

  if (storedCode?.codeHash !== hashCode(email, code)) {
    return false;
  }

  await db.delete(signInCodes).where(eq(signInCodes.email, email));
  return true;
}

async function upsertUser(
  { db, now }: Transaction,
  email: string,
): Promise<UserRow> {
  return getFirstRow(
    await db
      .insert(users)
      .values({ email, createdAt: now })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning(),
  );
}

export async function verifyCode(
  context: ServerContext,
  input: VerifyCodeInput,
): Promise<Session> {
  const session = await runInTransaction(context, async (transaction) => {
    // Throwing here would roll back the attempt count.
    if (!(await consumeCode(transaction, input))) {
      return null;
    }

    const user = await upsertUser(transaction, input.email);
    return {
      user: await getUserView(transaction.db, user.id),
      token: await insertSession(transaction.db, user, transaction.now),
    };
  });

  if (!session) {
    throw new ApiError({
      status: 401,
      code: "invalid_code",
      title: "Invalid code",
    });
  }

  return session;
}
