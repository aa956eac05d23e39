import { eq } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import { users, type UserRow } from "../../db/schema/users.ts";

export interface UserView extends UserRow {
  accountId: string | null;
  firstJobPaid: boolean;
}

const userViewQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select({ user: users, account: operatorAccounts })
      .from(users)
      .leftJoin(accountMembers, eq(accountMembers.userId, users.id))
      .leftJoin(
        operatorAccounts,
        eq(operatorAccounts.id, accountMembers.accountId),
      )
      .where(eq(users.id, placeholder("userId")))
      .prepare("get_user_view"),
);

export async function getUserView(
  db: Database,
  userId: string,
): Promise<UserView> {
  const { user, account } = getFirstRow(
    await userViewQuery(db).execute({ userId }),
  );

  return account
    ? { ...user, accountId: account.id, firstJobPaid: account.firstJobPaid }
    : { ...user, accountId: null, firstJobPaid: false };
}
