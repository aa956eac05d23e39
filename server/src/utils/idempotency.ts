import { createConflictError } from "../errors.ts";
import { hashText } from "./hash.ts";

/** `input` is the output of a zod schema, so equal requests have the same key order. */
export function hashRequest(input: object): string {
  return hashText(JSON.stringify(input));
}

/**
 * Returns the result of `createRow`, or the row that an earlier copy of the request stored. A repeat
 * fails in `createRow`, at the latest on the unique `clientId`, so a first request needs no lookup.
 */
export async function createIdempotently<Row extends { requestHash: string }>(
  requestHash: string,
  createRow: () => Promise<Row>,
  findStoredRows: () => Promise<Row[]>,
): Promise<Row> {
  try {
    return await createRow();
  } catch (error) {
    const [storedRow] = await findStoredRows();
    if (!storedRow) {
      throw error;
    }

    assertSameRequest(storedRow, requestHash);
    return storedRow;
  }
}

/** Refuses a request that reuses the `clientId` of `storedRow` with different content. */
export function assertSameRequest(
  storedRow: { requestHash: string },
  requestHash: string,
): void {
  if (storedRow.requestHash !== requestHash) {
    throw createConflictError(
      "client_id_reused",
      "This was already sent with different details",
    );
  }
}
