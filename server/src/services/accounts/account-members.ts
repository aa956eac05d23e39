import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import type { TeamPermission } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";

/** A subquery for the account's longest-standing manager, whose name and contact details stand for it. */
export function selectPrimaryMemberId(
  accountId: SQLWrapper | string,
): SQL<string> {
  return sql`(
    select ${accountMembers.userId} from ${accountMembers}
    where ${accountMembers.accountId} = ${accountId} and ${accountMembers.teamRole} = 'manager'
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

const membersQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ accountId: string }>) =>
    db
      .select({
        userId: accountMembers.userId,
        teamRole: accountMembers.teamRole,
      })
      .from(accountMembers)
      .where(eq(accountMembers.accountId, placeholder("accountId")))
      .prepare("list_account_members"),
);

/** With `permission`, only the members who have it. */
export async function listMemberIds(
  db: Database,
  accountId: string,
  permission?: TeamPermission,
): Promise<string[]> {
  const members = await membersQuery(db).execute({ accountId });

  return members
    .filter((member) => !permission || hasPermission(member, permission))
    .map((member) => member.userId);
}
