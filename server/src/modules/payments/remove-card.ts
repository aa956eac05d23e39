import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { deleteSavedCard } from "../../services/payments/saved-cards.ts";
import { countBackedJobs } from "../../views/payments/card-on-file.ts";

export function removeCard(
  context: ServerContext,
  operator: Actor,
): Promise<void> {
  const accountId = getAccountId(operator);

  return runInTransaction(context, async ({ db, now }) => {
    // Deleting first makes the count include a job that is being posted. A refusal rolls it back.
    await deleteSavedCard(db, accountId);

    const jobCount = await countBackedJobs(db, accountId, now);
    if (jobCount > 0) {
      throw createConflictError(
        "card_in_use",
        "This card backs a job that is open or unpaid. You can replace it, but not remove it yet.",
        `the card of account ${accountId} backs ${jobCount} jobs`,
      );
    }
  });
}
