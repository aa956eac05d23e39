import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { users } from "../../db/schema/users.ts";
import { listMemberIds } from "../accounts/account-members.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";

export interface ConversationMembers {
  /** The account's members who may chat. */
  operatorIds: string[];
  /** Empty while the mechanic is not approved. */
  mechanicIds: string[];
}

const mechanicWithAccessQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ mechanicId: string }>) =>
    db
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.id, placeholder("mechanicId")), hasJobAccess(users.id)),
      )
      .prepare("find_mechanic_with_access"),
);

export async function getConversationMembers(
  db: Database,
  accountId: string,
  mechanicId: string,
): Promise<ConversationMembers> {
  const mechanics = await mechanicWithAccessQuery(db).execute({ mechanicId });

  return {
    operatorIds: await listMemberIds(db, accountId, "chat"),
    mechanicIds: mechanics.map(({ id }) => id),
  };
}
