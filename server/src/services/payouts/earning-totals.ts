import { and, eq, isNull, not, sql, type SQL } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { earningEntries } from "../../db/schema/earnings.ts";

/** An aggregate over `earningEntries`. */
export const entryTotalCents =
  sql`coalesce(sum(${earningEntries.amountCents}), 0)`.mapWith(Number);

/** The mechanic's entries that await a payout. */
export function isHeldFor(mechanicId: string): SQL | undefined {
  return and(
    eq(earningEntries.mechanicId, mechanicId),
    isNull(earningEntries.payoutId),
    not(earningEntries.isPaidDirectly),
  );
}

export async function sumEntryCents(
  db: Database,
  condition: SQL | undefined,
): Promise<number> {
  const rows = await db
    .select({ totalCents: entryTotalCents })
    .from(earningEntries)
    .where(condition);
  return getFirstRow(rows).totalCents;
}
