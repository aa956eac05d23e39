import { sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { mechanicProfiles } from "./tables.ts";

/** A condition that is false only for a pending, rejected or suspended mechanic. It needs no join. */
export function hasJobAccess(userId: SQLWrapper): SQL {
  return sql`not exists (
    select from ${mechanicProfiles}
    where ${mechanicProfiles.userId} = ${userId} and ${mechanicProfiles.status} <> 'approved'
  )`;
}
