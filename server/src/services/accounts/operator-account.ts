import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  operatorAccounts,
  type OperatorAccountRow,
} from "../../db/schema/accounts.ts";
import { createNotFoundError } from "../../errors.ts";

const lockAccountQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ accountId: string }>) =>
    db
      .select()
      .from(operatorAccounts)
      .where(eq(operatorAccounts.id, placeholder("accountId")))
      .for("no key update")
      .prepare("lock_operator_account"),
);

export async function getOperatorAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  return getFirstRow(
    await db
      .select()
      .from(operatorAccounts)
      .where(eq(operatorAccounts.id, accountId)),
  );
}

/** Serializes an account's payments, posts and team changes. Lock it after a user, and before a mechanic profile or a job. */
export async function lockOperatorAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  return getFirstRow(await lockAccountQuery(db).execute({ accountId }));
}

/** `lockOperatorAccount` for an `accountId` from a request, with a 404 for an unknown one. */
export async function lockExistingAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  const [account] = await lockAccountQuery(db).execute({ accountId });
  if (!account) {
    throw createNotFoundError("Operator");
  }

  return account;
}
