import type { RateLimitName } from "../../config.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import { isKnownDevice } from "./known-devices.ts";
import type { SignInClient } from "./sign-in-client.ts";

interface Quota {
  name: RateLimitName;
  subject: string;
}

interface SignInQuotas {
  codeQuotas: Quota[];
  guessQuotas: Quota[];
}

/** A device that has signed in to the account before shares no quota with anyone. */
export async function getSignInQuotas(
  db: Database,
  client: SignInClient,
): Promise<SignInQuotas> {
  const { email, deviceHash, network } = client;

  if (await isKnownDevice(db, client)) {
    const subject = `${email} ${deviceHash}`;
    return {
      codeQuotas: [{ name: "codesPerKnownDevice", subject }],
      guessQuotas: [{ name: "guessesPerKnownDevice", subject }],
    };
  }

  const emailAndNetwork = `${email} ${network}`;
  return {
    codeQuotas: [
      { name: "codesPerIpAddress", subject: network },
      { name: "codesPerEmailAndIpAddress", subject: emailAndNetwork },
      { name: "codesPerEmail", subject: email },
    ],
    guessQuotas: [
      { name: "guessesPerEmailAndIpAddress", subject: emailAndNetwork },
      { name: "guessesPerEmail", subject: email },
    ],
  };
}

/** A refusal by one quota rolls `transaction` back, so it spends none of the others. */
export async function consumeQuotas(
  { rateLimiter }: ServerContext,
  transaction: Transaction,
  quotas: Quota[],
): Promise<void> {
  for (const { name, subject } of quotas) {
    await rateLimiter.consumeQuota(name, subject, transaction.client);
  }
}

export async function restoreQuotas(
  { rateLimiter }: ServerContext,
  quotas: Quota[],
): Promise<void> {
  for (const { name, subject } of quotas) {
    await rateLimiter.restoreQuota(name, subject);
  }
}
