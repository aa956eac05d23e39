import { eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { getFirstRow } from "../../db/database.ts";
import { quotes } from "../../db/schema/quotes.ts";
import type { Transaction } from "../../db/transaction.ts";
import { createQuoteView } from "./create-quote-view.ts";
import type { Quote } from "./schemas.ts";
import { selectQuoteViews } from "./select-quote-views.ts";

/** Call it only for a viewer whose access to the quote has been checked. */
export async function getQuoteView(
  { db, now }: Transaction,
  viewer: Actor,
  quoteId: string,
): Promise<Quote> {
  const rows = await selectQuoteViews(db).where(eq(quotes.id, quoteId));
  return createQuoteView(getFirstRow(rows), viewer, now);
}
