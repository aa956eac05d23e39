import { eq, sql, type SQL, type SQLWrapper } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

const userQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("get_user"),
);

/** A subquery with no row once the account is deleted. In a RETURNING clause it costs no round trip. */
export function selectActiveUser(userId: SQLWrapper): SQL {
  return sql`select from ${users} where ${users.id} = ${userId} and ${users.deletedAt} is null`;
}

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await userQuery(db).execute({ userId }));
}
