import { createConflictError } from "../errors.ts";
import { hashText } from "./hash.ts";

/** `input` is the output of a zod schema, so equal requests have the same key order. */
export function hashRequest(input: object): string {
  return hashText(JSON.stringify(input));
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
