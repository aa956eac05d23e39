import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { quotes, type QuoteStatus } from "../../db/schema/quotes.ts";

export async function setQuoteStatus(
  db: Database,
  quoteId: string,
  status: QuoteStatus,
): Promise<void> {
  await db.update(quotes).set({ status }).where(eq(quotes.id, quoteId));
}
