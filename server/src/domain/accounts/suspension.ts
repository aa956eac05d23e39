import type { OperatorAccountRow } from "../../db/schema/accounts.ts";
import { createConflictError } from "../../errors.ts";

export const ACCOUNT_SUSPENDED = {
  code: "account_suspended",
  title: "This account is suspended, so it cannot post jobs or hire",
};

export function assertAccountNotSuspended(account: OperatorAccountRow): void {
  if (account.suspendReason !== null) {
    throw createConflictError(
      ACCOUNT_SUSPENDED.code,
      ACCOUNT_SUSPENDED.title,
      `account ${account.id} is suspended`,
    );
  }
}
