import { desc, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { quotes } from "../../db/schema/quotes.ts";
import type { QuoteDefaults } from "./schemas.ts";

export async function getQuoteDefaults(
  db: Database,
  mechanicId: string,
): Promise<QuoteDefaults> {
  const [latestQuote] = await db
    .select({ rateCents: quotes.rateCents, calloutCents: quotes.calloutCents })
    .from(quotes)
    .where(eq(quotes.mechanicId, mechanicId))
    .orderBy(desc(quotes.createdAt), desc(quotes.id))
    .limit(1);
  return latestQuote ?? { rateCents: null, calloutCents: null };
}
