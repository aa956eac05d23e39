import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { quotes } from "../../db/schema/quotes.ts";

export function countOfferedQuotes(
  db: Database,
  mechanicId: string,
): Promise<number> {
  return db.$count(
    quotes,
    and(eq(quotes.mechanicId, mechanicId), eq(quotes.status, "offered")),
  );
}
