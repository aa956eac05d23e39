import { and, eq, type SQL } from "drizzle-orm";
import type { AnyPgColumn, PgTable } from "drizzle-orm/pg-core";
import { createConflictError } from "../errors.ts";
import { hashText } from "../utils/hash.ts";
import type { Database } from "./database.ts";

/** Identifies one create request. Store both fields in the row that it creates. */
export interface RequestKey {
  clientId: string;
  requestHash: string;
}

type TextColumn = AnyPgColumn<{ data: string; notNull: true }>;
type IdempotentTable = PgTable & Record<"id" | keyof RequestKey, TextColumn>;

/** `content` is the output of a zod schema, so equal requests have the same key order. */
export function createRequestKey(
  clientId: string,
  content: object,
): RequestKey {
  return { clientId, requestHash: hashText(JSON.stringify(content)) };
}

/**
 * The id of the row within `scope` that an earlier copy of the request created. Throws 409 if that copy
 * had different content. Every create calls it after taking its lock, and before checking any rule.
 */
export async function findRepeatedRowId(
  db: Database,
  table: IdempotentTable,
  scope: SQL | undefined,
  { clientId, requestHash }: RequestKey,
): Promise<string | undefined> {
  const [row] = await db
    .select({ id: table.id, requestHash: table.requestHash })
    .from(table)
    .where(and(scope, eq(table.clientId, clientId)));

  if (row && row.requestHash !== requestHash) {
    throw createConflictError(
      "client_id_reused",
      "This was already sent with different details",
      `row ${row.id} has clientId ${clientId} and a different requestHash`,
    );
  }

  return row?.id;
}
