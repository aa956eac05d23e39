import { and, eq } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  accountMembers,
  type AccountMemberRow,
  type OperatorAccountRow,
} from "../../db/schema/accounts.ts";
import { ApiError } from "../../errors.ts";
import { lockOperatorAccount } from "./operator-account.ts";

const memberQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ accountId: string; userId: string }>,
  ) =>
    db
      .select()
      .from(accountMembers)
      .where(
        and(
          eq(accountMembers.accountId, placeholder("accountId")),
          eq(accountMembers.userId, placeholder("userId")),
        ),
      )
      .prepare("find_account_member"),
);

export async function findMember(
  db: Database,
  accountId: string,
  userId: string,
): Promise<AccountMemberRow | undefined> {
  const [member] = await memberQuery(db).execute({ accountId, userId });
  return member;
}

/**
 * Serializes a command with changes to the team. Throws 403 if `actor` was removed, or given another
 * team role, after the request was authenticated.
 */
export async function lockAccountAsMember(
  db: Database,
  actor: Actor,
): Promise<OperatorAccountRow> {
  const account = await lockOperatorAccount(db, getAccountId(actor));
  const member = await findMember(db, account.id, actor.id);

  if (member?.teamRole !== actor.teamRole) {
    throw new ApiError({
      status: 403,
      code: "wrong_team_role",
      title: "Your role in this team has just changed",
      message: `user ${actor.id} is no longer ${actor.teamRole} of account ${account.id}`,
    });
  }

  return account;
}
