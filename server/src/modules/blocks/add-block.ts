import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { lockExistingAccount } from "../../services/accounts/operator-account.ts";
import { lockExistingProfile } from "../../services/mechanics/lock-profile.ts";
import { withdrawOfferedQuotes } from "../../services/quotes/withdraw-offered-quotes.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { createBlockKey } from "./block-key.ts";

/** A job that the two already share continues. The blocked party is not told. */
export async function addBlock(
  context: ServerContext,
  actor: Actor,
  blockedId: string,
): Promise<void> {
  const key = createBlockKey(actor, blockedId);

  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockActiveUser(db, actor.id);
    await lockExistingAccount(db, key.operatorId);
    await lockExistingProfile(db, key.mechanicId);

    await db
      .insert(blocks)
      .values({ ...key, createdAt: now })
      .onConflictDoNothing();
    await withdrawOfferedQuotes(transaction, key.mechanicId, {
      accountId: key.operatorId,
      cause: key.blockedBy === "mechanic" ? "withdrew" : "blocked",
    });
  });
}
