import type { Database } from "../../db/database.ts";
import { createConflictError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import { listMemberIds } from "../../services/accounts/account-members.ts";

export async function assertTeamNotFull(
  db: Database,
  accountId: string,
): Promise<void> {
  const memberIds = await listMemberIds(db, accountId);
  if (memberIds.length >= LIMITS.maxMembersPerAccount) {
    throw createConflictError(
      "team_full",
      `This team is full. It can have at most ${LIMITS.maxMembersPerAccount} people.`,
      `account ${accountId} has ${memberIds.length} members`,
    );
  }
}
