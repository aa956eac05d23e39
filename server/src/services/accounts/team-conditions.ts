import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { accountMembers } from "../../db/schema/accounts.ts";

/** True when the account has more than one member. */
export function hasOtherMembers(accountId: SQLWrapper): SQL<boolean> {
  return sql`exists (select from ${accountMembers} as teammates where teammates.account_id = ${accountId} offset 1)`;
}
