import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

export async function getUser(db: Database, userId: string): Promise<UserRow> {
  return getFirstRow(await db.select().from(users).where(eq(users.id, userId)));
}
