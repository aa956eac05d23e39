import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

/** A subquery for the account's longest-standing member, whose name and contact details stand for it. */
export function selectPrimaryMemberId(
  accountId: SQLWrapper | string,
): SQL<string> {
  return sql`(
    select ${accountMembers.userId} from ${accountMembers}
    where ${accountMembers.accountId} = ${accountId}
    order by ${accountMembers.joinedAt}, ${accountMembers.userId} limit 1
  )`;
}

export async function getPrimaryMember(
  db: Database,
  accountId: string,
): Promise<UserRow> {
  return getFirstRow(
    await db
      .select()
      .from(users)
      .where(eq(users.id, selectPrimaryMemberId(accountId))),
  );
}

/** For a query that joins `operatorAccounts` and its primary member. */
export function selectAccountName(primaryMember: {
  displayName: SQLWrapper;
}): SQL<string> {
  return sql`coalesce(${operatorAccounts.companyName}, ${primaryMember.displayName})`;
}

export async function listMemberIds(
  db: Database,
  accountId: string,
): Promise<string[]> {
  const members = await db
    .select({ userId: accountMembers.userId })
    .from(accountMembers)
    .where(eq(accountMembers.accountId, accountId));

  return members.map((member) => member.userId);
}
