import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockAccountAsMember } from "../../services/accounts/lock-membership.ts";
import { publishAccountChange } from "../../services/teams/publish-account-change.ts";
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
    await runInTransaction(context, async (transaction) => {
      await lockActiveUser(transaction.db, manager.id);
      const account = await lockAccountAsMember(transaction.db, manager);
      await transaction.db
        .update(operatorAccounts)
        .set(input)
        .where(eq(operatorAccounts.id, account.id));
      await publishAccountChange(transaction, account.id);
    });
  }

  return getAccountView(context, manager);
}
