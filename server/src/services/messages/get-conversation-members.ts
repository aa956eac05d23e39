import { and, eq, ne } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";

export interface ConversationMembers {
  /** The account's members who may chat. */
  operatorIds: string[];
  /** Empty while the mechanic is not approved. */
  mechanicIds: string[];
}

export async function getConversationMembers(
  db: Database,
  accountId: string,
  mechanicId: string,
): Promise<ConversationMembers> {
  const members = await db
    .select({ id: accountMembers.userId })
    .from(accountMembers)
    .where(
      and(
        eq(accountMembers.accountId, accountId),
        ne(accountMembers.teamRole, "billing"),
      ),
    );
  const mechanics = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, mechanicId), hasJobAccess(users.id)));

  return {
    operatorIds: members.map(({ id }) => id),
    mechanicIds: mechanics.map(({ id }) => id),
  };
}
