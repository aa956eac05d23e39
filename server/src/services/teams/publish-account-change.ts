import type { Transaction } from "../../db/transaction.ts";
import { listMemberIds } from "../accounts/account-members.ts";

/** Emits `account:changed` to the account's current members after commit. */
export async function publishAccountChange(
  { db, emitAfterCommit }: Transaction,
  accountId: string,
): Promise<void> {
  emitAfterCommit(await listMemberIds(db, accountId), "account:changed", {});
}
