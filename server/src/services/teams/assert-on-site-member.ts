import type { Database } from "../../db/database.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";
import { createFieldError } from "../../errors.ts";
import { findMember } from "../accounts/lock-membership.ts";

/** The person at the aircraft must be able to chat with the mechanic. The caller has locked the account. */
export async function assertOnSiteMember(
  db: Database,
  accountId: string,
  userId: string,
): Promise<void> {
  const member = await findMember(db, accountId, userId);
  if (!member || !hasPermission(member, "request_work")) {
    throw createFieldError(
      "onSiteUserId",
      "Pick a manager or crew from your team to be at the aircraft",
    );
  }
}
