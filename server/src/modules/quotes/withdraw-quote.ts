import { eq } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { lockJob } from "../../services/jobs/queries.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { getQuoteAsParty } from "./queries.ts";
import { assertQuoteOffered } from "../../domain/quotes/quote-status.ts";
import type { Quote } from "../../views/quotes/schemas.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { getQuoteView } from "../../views/quotes/get-quote-view.ts";

export async function withdrawQuote(
  context: ServerContext,
  mechanic: Actor,
  quoteId: string,
): Promise<Quote> {
  const { jobId } = await getQuoteAsParty(context.db, quoteId, mechanic);

  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const job = await lockJob(db, jobId);

    // The status can change until the job is locked, so the quote is read again.
    const quote = await getQuoteAsParty(db, quoteId, mechanic);
    if (quote.status !== "withdrawn") {
      assertQuoteOffered(quote);
      await db
        .update(quotes)
        .set({ status: "withdrawn" })
        .where(eq(quotes.id, quoteId));
      await updateJob(transaction, job);
    }

    return getQuoteView(transaction, mechanic, quoteId);
  });
}
