import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { createOperatorAccount } from "../../services/accounts/create-operator-account.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getUserView, type UserView } from "../../views/users/get-user-view.ts";
import type { PickRoleInput } from "./schemas.ts";

function assertNoRole(user: UserRow): void {
  if (user.role !== null) {
    throw createConflictError(
      "role_already_picked",
      "This account already has a role",
      `user ${user.id} cannot change its role ${user.role}`,
    );
  }
}

export async function pickRole(
  context: ServerContext,
  userId: string,
  input: PickRoleInput,
): Promise<UserView> {
  await runInTransaction(context, async (transaction) => {
    const user = await lockActiveUser(transaction.db, userId);
    const isRepeatedRequest = user.role === input.role;
    if (isRepeatedRequest) {
      return;
    }
    assertNoRole(user);

    await transaction.db.update(users).set(input).where(eq(users.id, userId));
    if (input.role === "operator") {
      await createOperatorAccount(transaction, userId);
    }
  });

  return getUserView(context, userId);
}
