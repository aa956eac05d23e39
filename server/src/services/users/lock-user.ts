import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { createUnauthenticatedError } from "../auth/authenticate-user.ts";

const lockUserQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select()
      .from(users)
      .where(eq(users.id, placeholder("userId")))
      .for("no key update")
      .prepare("lock_user"),
);

/** Serializes a command with account deletion, and throws 401 if the deletion committed first. */
export async function lockActiveUser(
  db: Database,
  userId: string,
): Promise<UserRow & { email: string }> {
  const user = getFirstRow(await lockUserQuery(db).execute({ userId }));
  if (user.email === null) {
    throw createUnauthenticatedError();
  }

  return { ...user, email: user.email };
}
