import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertQuoteOffered } from "../../domain/quotes/quote-status.ts";
import type { Actor } from "../../actor.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { markQuoteWithdrawn } from "../../services/quotes/mark-quote-withdrawn.ts";
import { getQuoteView } from "../../views/quotes/get-quote-view.ts";
import type { Quote } from "../../views/quotes/schemas.ts";
import { lockQuote } from "./lock-quote.ts";

export function withdrawQuote(
  context: ServerContext,
  mechanic: Actor,
  quoteId: string,
): Promise<Quote> {
  return runInTransaction(context, async (transaction) => {
    const { quote, job } = await lockQuote(transaction.db, quoteId, mechanic);

    if (quote.status !== "withdrawn") {
      assertQuoteOffered(quote);
      await markQuoteWithdrawn(transaction, job, mechanic.id, "withdrew");
      await updateJob(transaction, job);
    }

    return getQuoteView(transaction, mechanic, quoteId);
  });
}
