import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

const userQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select()
      .from(users)
      .where(eq(users.id, placeholder("userId")))
      .prepare("get_user"),
);

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await userQuery(db).execute({ userId }));
}
