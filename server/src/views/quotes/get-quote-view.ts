import { eq, sql } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import type { Transaction } from "../../db/transaction.ts";
import type { Actor } from "../../actor.ts";
import type { Quote } from "./schemas.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { createQuoteView } from "./create-quote-view.ts";
import { defineQuoteViewQuery } from "./select-quote-views.ts";

const quoteViewQuery = defineQuoteViewQuery("get_quote", [
  eq(quotes.id, sql.placeholder("quoteId")),
]);

/** Call it only for a viewer whose access to the quote has been checked. */
export async function getQuoteView(
  { db, now }: Transaction,
  viewer: Actor,
  quoteId: string,
): Promise<Quote> {
  const rows = await quoteViewQuery(db).execute({ quoteId, rowLimit: 1 });
  return createQuoteView(getFirstRow(rows), viewer, now);
}
