import { policyAcceptances } from "../../db/schema/auth.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { AcceptedPolicies } from "./schemas.ts";

/** A later sign-in with the same two URLs keeps the time of the first. */
export async function recordPolicyAcceptance(
  { db, now }: Transaction,
  userId: string,
  policies: AcceptedPolicies,
): Promise<void> {
  await db
    .insert(policyAcceptances)
    .values({ userId, ...policies, acceptedAt: now })
    .onConflictDoNothing();
}
