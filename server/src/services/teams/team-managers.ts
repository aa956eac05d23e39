import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import type { AccountMemberRow } from "../../db/schema/accounts.ts";
import { LAST_MANAGER_REFUSAL } from "../../domain/accounts/team-rules.ts";
import { createConflictError } from "../../errors.ts";
import { listMemberIds } from "../accounts/account-members.ts";

type Member = Pick<AccountMemberRow, "accountId" | "userId">;

export async function hasOtherManager(
  db: Database,
  { accountId, userId }: Member,
): Promise<boolean> {
  const managerIds = await listMemberIds(db, accountId, "manage_account");
  return managerIds.some((managerId) => managerId !== userId);
}

/** Call it under the account's lock, before `member` leaves or takes another role. */
export async function assertManagerRemains(
  db: Database,
  member: Member,
): Promise<void> {
  if (!(await hasOtherManager(db, member))) {
    throw createConflictError(
      LAST_MANAGER_REFUSAL.code,
      LAST_MANAGER_REFUSAL.title,
      `user ${member.userId} is the only manager of account ${member.accountId}`,
    );
  }
}

/** True when the actor's account has other members. */
export async function isTeamMember(
  db: Database,
  { accountId }: Pick<Actor, "accountId">,
): Promise<boolean> {
  return accountId !== null && (await listMemberIds(db, accountId)).length > 1;
}
