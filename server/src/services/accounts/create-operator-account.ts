import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import type { Transaction } from "../../db/transaction.ts";

/** The account takes `userId` as its id, and the user becomes its manager. */
export async function createOperatorAccount(
  { db, now }: Pick<Transaction, "db" | "now">,
  userId: string,
): Promise<void> {
  await db.insert(operatorAccounts).values({ id: userId, createdAt: now });
  await db
    .insert(accountMembers)
    .values({ userId, accountId: userId, teamRole: "manager", joinedAt: now });
}
