import { isRefusalProblem } from "../api/errors";
import type { Problem } from "../api/generated";
import type { DeliveryFailure } from "./delivery-order";
import type { EntryPhoto } from "./outbox-entry";

/** After "retryable" the server may or may not have the entry. It ignores a repeat. */
export type SendResult =
  | { type: "delivered" }
  | { type: "photo_uploaded"; photo: EntryPhoto }
  | { type: "refused"; refusalMessage: string }
  | { type: "retryable"; cause: DeliveryFailure["cause"] };

export function classifyFailure(problem: Problem | undefined): SendResult {
  if (!problem) {
    return { type: "retryable", cause: "no_response" };
  }

  // After an expired session, the entry is sent once the same account has signed in again.
  if (!isRefusalProblem(problem) || problem.code === "unauthenticated") {
    return { type: "retryable", cause: "server_error" };
  }

  return {
    type: "refused",
    refusalMessage: problem.errors?.[0]?.message ?? problem.title,
  };
}
