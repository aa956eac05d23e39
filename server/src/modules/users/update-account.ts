import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getUserView, type UserView } from "../../views/users/get-user-view.ts";
import { users } from "../../db/schema/users.ts";
import type { UpdateAccountInput } from "./schemas.ts";

export async function updateAccount(
  context: ServerContext,
  userId: string,
  input: UpdateAccountInput,
): Promise<UserView> {
  if (Object.keys(input).length > 0) {
    await runInTransaction(context, async ({ db }) => {
      await lockActiveUser(db, userId);
      await db.update(users).set(input).where(eq(users.id, userId));
    });
  }

  return getUserView(context, userId);
}
