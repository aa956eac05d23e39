import { and, eq, type Column, type SQL, type SQLWrapper } from "drizzle-orm";

/** A condition on a table that has a conversation's key. `key` is a value, placeholders or another such table. */
export function isInConversation(
  table: { jobId: Column; mechanicId: Column },
  key: { jobId: string | SQLWrapper; mechanicId: string | SQLWrapper },
): SQL | undefined {
  return and(eq(table.jobId, key.jobId), eq(table.mechanicId, key.mechanicId));
}
