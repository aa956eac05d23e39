import { and, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import { signInCodes } from "../../db/schema/auth.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { ApiError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { insertSession } from "../../services/auth/insert-session.ts";
import { getUserView } from "../../views/users/get-user-view.ts";
import type { Session } from "../../views/users/schemas.ts";
import { saveKnownDevice } from "./known-devices.ts";
import { recordPolicyAcceptance } from "./record-policy-acceptance.ts";
import type { AcceptedPolicies, VerifyCodeInput } from "./schemas.ts";
import type { SignInClient } from "./sign-in-client.ts";
import { hashCode } from "./sign-in-code.ts";
import { consumeQuotas, getSignInQuotas } from "./sign-in-quotas.ts";

function isCodeOfClient({ email, deviceHash }: SignInClient): SQL | undefined {
  return and(
    eq(signInCodes.email, email),
    eq(signInCodes.deviceHash, deviceHash),
  );
}

/** The lock makes parallel attempts count one at a time, and lets a code be used once. */
async function lockUsableCode(
  { db, now }: Transaction,
  client: SignInClient,
): Promise<{ codeHash: string } | undefined> {
  const [storedCode] = await db
    .select({ codeHash: signInCodes.codeHash })
    .from(signInCodes)
    .where(
      and(
        isCodeOfClient(client),
        lt(signInCodes.attemptCount, LIMITS.maxSignInCodeAttempts),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .for("update");

  return storedCode;
}

async function countWrongAttempt(
  { db }: Transaction,
  client: SignInClient,
): Promise<void> {
  await db
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(isCodeOfClient(client));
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

async function startSession(
  context: ServerContext,
  transaction: Transaction,
  client: SignInClient,
  acceptedPolicies: AcceptedPolicies | undefined,
): Promise<Session> {
  const { db, now } = transaction;
  const user = await upsertUser(transaction, client.email);
  await saveKnownDevice(transaction, user.id, client);
  if (acceptedPolicies) {
    await recordPolicyAcceptance(transaction, user.id, acceptedPolicies);
  }

  return {
    token: await insertSession(db, user, now),
    user: await getUserView({ ...context, db }, user.id),
  };
}

export async function verifyCode(
  context: ServerContext,
  client: SignInClient,
  { code, acceptedPolicies }: VerifyCodeInput,
): Promise<Session> {
  const { guessQuotas } = await getSignInQuotas(context.db, client);

  // An invalid code returns null, because throwing would roll back the attempt's counts.
  const session = await runInTransaction(context, async (transaction) => {
    const storedCode = await lockUsableCode(transaction, client);
    if (!storedCode) {
      return null;
    }

    await consumeQuotas(context, transaction, guessQuotas);
    if (storedCode.codeHash !== hashCode(client.email, code)) {
      await countWrongAttempt(transaction, client);
      return null;
    }

    await transaction.db.delete(signInCodes).where(isCodeOfClient(client));
    return startSession(context, transaction, client, acceptedPolicies);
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
