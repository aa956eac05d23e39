import { useIsDeviceOnline } from "../api/connectivity";
import {
  findBlockingEntry,
  useDeliveryFailureStore,
  type DeliveryFailure,
} from "./delivery-order";
import { isAwaitingUpload } from "./entry-photos";
import type { OutboxEntry } from "./outbox-entry";
import { useOutboxStore } from "./outbox-store";

function describeFailure(
  entry: OutboxEntry,
  { cause }: DeliveryFailure,
): string {
  if (cause === "slow_upload") {
    return "Still uploading the photo…";
  }

  if (isAwaitingUpload(entry)) {
    return "The photo did not upload. Trying again";
  }

  return cause === "no_response"
    ? "Cannot reach Rampside. Trying again"
    : "Rampside had a problem. Trying again";
}

/** Why a queued entry has not been sent. Null while it is on its way, which takes a moment. */
export function useWaitingReason(entry: OutboxEntry): string | null {
  const isDeviceOnline = useIsDeviceOnline();
  const failures = useDeliveryFailureStore();
  const blockingEntry = useOutboxStore(({ entries }) =>
    findBlockingEntry(entry, entries, failures),
  );

  if (!isDeviceOnline) {
    return "Sends when you are back online";
  }

  if (blockingEntry && isAwaitingUpload(blockingEntry)) {
    return "Sends after the photo before it";
  }

  const failure = failures[(blockingEntry ?? entry).clientId];
  if (failure) {
    return describeFailure(blockingEntry ?? entry, failure);
  }

  return isAwaitingUpload(entry) ? "Uploading the photo…" : null;
}
