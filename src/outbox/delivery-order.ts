import { create } from "zustand";
import { isAwaitingUpload } from "./entry-photos";
import { isQueued, type OutboxEntry } from "./outbox-entry";

export interface DeliveryFailure {
  cause: "no_response" | "server_error";
  /** Consecutive failed attempts. */
  count: number;
}

export type FailuresByClientId = Record<string, DeliveryFailure | undefined>;

/** The queued entries whose latest attempt failed. A launch starts with none. */
export const useDeliveryFailureStore = create<FailuresByClientId>(() => ({}));

/** A job has two queues: its messages, and everything else. */
function isSameQueue(left: OutboxEntry, right: OutboxEntry): boolean {
  return (
    left.jobId === right.jobId &&
    (left.type === "message") === (right.type === "message")
  );
}

/** The earlier entry that must be sent before `entry`. A chat photo whose upload has failed lets the others pass. */
export function findBlockingEntry(
  entry: OutboxEntry,
  entries: OutboxEntry[],
  failures: FailuresByClientId,
): OutboxEntry | undefined {
  const first = entries.find(
    (other) =>
      other.clientId === entry.clientId ||
      (isQueued(other) &&
        isSameQueue(other, entry) &&
        !(
          other.type === "message" &&
          isAwaitingUpload(other) &&
          failures[other.clientId]
        )),
  );

  return first?.clientId === entry.clientId ? undefined : first;
}
