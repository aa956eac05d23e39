import { eq, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createUnauthenticatedError } from "../auth/authenticate-user.ts";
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

/** Serializes a command with account deletion, and throws 401 if the deletion committed first. */
export async function lockActiveUser(db: Database, userId: string): Promise<UserRow & { email: string }> {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for("no key update");
  if (!user || user.email === null) {
    throw createUnauthenticatedError();
  }

  return { ...user, email: user.email };
}
