import { eq } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getAccountView } from "../../views/accounts/get-account-view.ts";
import type { Account } from "../../views/accounts/schemas.ts";
import type { UpdateCompanyInput } from "./schemas.ts";

export async function updateCompany(
  context: ServerContext,
  manager: Actor,
  input: UpdateCompanyInput,
): Promise<Account> {
  if (Object.keys(input).length > 0) {
    await runInTransaction(context, async ({ db }) => {
      await lockActiveUser(db, manager.id);
      await db
        .update(operatorAccounts)
        .set(input)
        .where(eq(operatorAccounts.id, getAccountId(manager)));
    });
  }

  return getAccountView(context, manager);
}
