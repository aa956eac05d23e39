import { create } from "zustand";
import { isAwaitingUpload } from "./entry-photos";
import { isQueued, type OutboxEntry } from "./outbox-entry";

export interface DeliveryFailure {
  cause: "no_response" | "server_error" | "slow_upload";
  /** Consecutive failed attempts. */
  count: number;
}

export type FailuresByClientId = Record<string, DeliveryFailure | undefined>;

/** The queued entries whose latest attempt failed, or is a slow upload. A launch starts with none. */
export const useDeliveryFailureStore = create<FailuresByClientId>(() => ({}));

/** A job has two queues: its messages, and everything else. */
function isSameQueue(left: OutboxEntry, right: OutboxEntry): boolean {
  return (
    left.jobId === right.jobId &&
    (left.type === "message") === (right.type === "message")
  );
}

/** Whether `entry` may be sent before `stalledEntry`, whose photo upload has failed or is slow. */
function canPass(entry: OutboxEntry, stalledEntry: OutboxEntry): boolean {
  // The server refuses a change request after Done.
  return (
    stalledEntry.type === "message" ||
    (entry.type === "status" && entry.change.status !== "done")
  );
}

/** The earlier entry that must be sent before `entry`. */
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
          isAwaitingUpload(other) &&
          failures[other.clientId] &&
          canPass(entry, other)
        )),
  );

  return first?.clientId === entry.clientId ? undefined : first;
}
