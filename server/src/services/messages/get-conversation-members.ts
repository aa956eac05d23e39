import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { users } from "../../db/schema/users.ts";
import { listMemberIds } from "../accounts/account-members.ts";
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
  const mechanics = await db
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.id, mechanicId), hasJobAccess(users.id)));

  return {
    operatorIds: await listMemberIds(db, accountId, "chat"),
    mechanicIds: mechanics.map(({ id }) => id),
  };
}
