import { eq, getTableColumns } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

export interface UserView extends UserRow {
  accountId: string | null;
}

export async function getUserView(
  db: Database,
  userId: string,
): Promise<UserView> {
  return getFirstRow(
    await db
      .select({
        ...getTableColumns(users),
        accountId: accountMembers.accountId,
      })
      .from(users)
      .leftJoin(accountMembers, eq(accountMembers.userId, users.id))
      .where(eq(users.id, userId)),
  );
}
