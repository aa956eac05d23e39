import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockActiveUser } from "./lock-user.ts";
import { getUser } from "./queries.ts";
import type { UpdateAccountInput } from "./schemas.ts";
import { users, type UserRow } from "./tables.ts";

export async function updateAccount(
  context: ServerContext,
  userId: string,
  input: UpdateAccountInput,
): Promise<UserRow> {
  if (Object.keys(input).length > 0) {
    await runInTransaction(context, async ({ db }) => {
      await lockActiveUser(db, userId);
      await db.update(users).set(input).where(eq(users.id, userId));
    });
  }

  return getUser(context.db, userId);
}
