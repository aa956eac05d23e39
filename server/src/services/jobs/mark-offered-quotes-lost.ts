import { and, eq } from "drizzle-orm";
import type { JobRow } from "../../db/schema/jobs.ts";
import { quotes } from "../../db/schema/quotes.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { notifyUsers } from "../notifications/notify-users.ts";

/** `explanation` is the notification's body, in the mechanic's words. */
export async function markOfferedQuotesLost(
  transaction: Transaction,
  job: JobRow,
  explanation: string,
): Promise<void> {
  const lostQuotes = await transaction.db
    .update(quotes)
    .set({ status: "lost" })
    .where(and(eq(quotes.jobId, job.id), eq(quotes.status, "offered")))
    .returning({ mechanicId: quotes.mechanicId });

  const mechanicIds = lostQuotes.map((quote) => quote.mechanicId);
  await notifyUsers(transaction, mechanicIds, {
    type: "quote_lost",
    jobId: job.id,
    title: `Quote closed: ${formatJobLabel(job)}`,
    body: explanation,
  });
}
