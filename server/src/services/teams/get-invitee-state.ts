import { eq, isNotNull, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { users } from "../../db/schema/users.ts";
import type { InviteeState } from "../../domain/accounts/team-rules.ts";
import { hasOtherMembers } from "../accounts/team-conditions.ts";

export async function getInviteeState(
  db: Database,
  userId: string,
): Promise<InviteeState> {
  const { role, accountId, ...account } = getFirstRow(
    await db
      .select({
        role: users.role,
        accountId: operatorAccounts.id,
        hasTeam: hasOtherMembers(operatorAccounts.id),
        hasJobs: sql<boolean>`exists (select from ${jobs} where ${jobs.operatorId} = ${operatorAccounts.id})`,
        isSuspended: sql<boolean>`${isNotNull(operatorAccounts.suspendReason)}`,
      })
      .from(users)
      .leftJoin(accountMembers, eq(accountMembers.userId, users.id))
      .leftJoin(
        operatorAccounts,
        eq(operatorAccounts.id, accountMembers.accountId),
      )
      .where(eq(users.id, userId)),
  );

  return { role, account: accountId === null ? null : account };
}
