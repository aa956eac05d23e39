import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import type { Transaction } from "../../db/transaction.ts";

/** The user, who belongs to no account, becomes its manager. */
export async function createOperatorAccount(
  { db, now }: Pick<Transaction, "db" | "now">,
  userId: string,
  accountId = userId,
): Promise<void> {
  await db.insert(operatorAccounts).values({ id: accountId, createdAt: now });
  await db
    .insert(accountMembers)
    .values({ userId, accountId, teamRole: "manager", joinedAt: now });
}
