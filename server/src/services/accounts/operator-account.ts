import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  operatorAccounts,
  type OperatorAccountRow,
} from "../../db/schema/accounts.ts";
import { createNotFoundError } from "../../errors.ts";

function selectOperatorAccount(db: Database, accountId: string) {
  return db
    .select()
    .from(operatorAccounts)
    .where(eq(operatorAccounts.id, accountId));
}

export async function getOperatorAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  return getFirstRow(await selectOperatorAccount(db, accountId));
}

/** Serializes an account's payments, posts and team changes. Lock it after a user, and before a mechanic profile or a job. */
export async function lockOperatorAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  return getFirstRow(
    await selectOperatorAccount(db, accountId).for("no key update"),
  );
}

/** `lockOperatorAccount` for an `accountId` from a request, with a 404 for an unknown one. */
export async function lockExistingAccount(
  db: Database,
  accountId: string,
): Promise<OperatorAccountRow> {
  const [account] = await selectOperatorAccount(db, accountId).for(
    "no key update",
  );
  if (!account) {
    throw createNotFoundError("Operator");
  }

  return account;
}
