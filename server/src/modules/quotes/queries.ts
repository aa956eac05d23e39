import { and, desc, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../services/auth/authenticate-user.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { QuoteDefaults } from "../../views/quotes/schemas.ts";
import { quotes, type QuoteRow } from "../../db/schema/quotes.ts";

/** Throws 404 unless `actor` sent or received the quote. */
export async function getQuoteAsParty(
  db: Database,
  quoteId: string,
  actor: Actor,
): Promise<QuoteRow> {
  const [row] = await db
    .select({ quote: quotes, operatorId: jobs.operatorId })
    .from(quotes)
    .innerJoin(jobs, eq(jobs.id, quotes.jobId))
    .where(eq(quotes.id, quoteId));
  if (!row || ![row.operatorId, row.quote.mechanicId].includes(actor.id)) {
    throw createNotFoundError("Quote");
  }

  return row.quote;
}

export async function findQuoteByClientId(
  db: Database,
  key: Pick<QuoteRow, "jobId" | "mechanicId" | "clientId">,
): Promise<QuoteRow | undefined> {
  const [quote] = await db
    .select()
    .from(quotes)
    .where(
      and(
        eq(quotes.jobId, key.jobId),
        eq(quotes.mechanicId, key.mechanicId),
        eq(quotes.clientId, key.clientId),
      ),
    );
  return quote;
}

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
