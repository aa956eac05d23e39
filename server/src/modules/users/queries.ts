import { eq, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { users, type UserRow } from "./tables.ts";

const userQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder("userId")))
    .prepare("get_user"),
);

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await userQuery(db).execute({ userId }));
}
