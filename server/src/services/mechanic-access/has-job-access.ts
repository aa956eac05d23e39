import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";

/** A condition that is false only for a pending, rejected or suspended mechanic. It needs no join. */
export function hasJobAccess(userId: SQLWrapper): SQL {
  // A scalar subquery is an index lookup. Inside an OR, the planner can turn NOT EXISTS into a table scan.
  return sql`((
    select ${mechanicProfiles.status} = 'approved'
    from ${mechanicProfiles} where ${mechanicProfiles.userId} = ${userId}
  ) is not false)`;
}
