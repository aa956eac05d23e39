import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { listAllStatementEntries } from "../../views/statements/list-statement-entries.ts";
import type { DateRange } from "../../views/statements/select-money-movements.ts";
import { formatStatementCsv } from "./format-statement-csv.ts";

export async function downloadStatement(
  context: ServerContext,
  viewer: Actor,
  range: DateRange,
): Promise<{ fileName: string; csv: string }> {
  if (viewer.role === null) {
    throw new Error(`user ${viewer.id} has no role`);
  }

  await context.rateLimiter.consumeQuota("statementCsvsPerUser", viewer.id);

  const entries = await listAllStatementEntries(context.db, viewer, range);

  return {
    fileName: `Rampside-statement-${range.from}-to-${range.to}.csv`,
    csv: formatStatementCsv(entries, viewer.role),
  };
}
