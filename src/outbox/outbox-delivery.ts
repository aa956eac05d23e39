import {
  focusManager,
  notifyManager,
  onlineManager,
} from "@tanstack/react-query";
import { refreshJob } from "../api/job-cache";
import type { DeviceAdapters } from "../device/device-adapters";
import type { Unsubscribe } from "../device/interfaces";
import { socket } from "../realtime/socket";
import { SECOND_MS } from "../utils/time";
import {
  findBlockingEntry,
  useDeliveryFailureStore,
  type DeliveryFailure,
} from "./delivery-order";
import { isAwaitingUpload } from "./entry-photos";
import { isQueued, type OutboxEntry } from "./outbox-entry";
import {
  flushOutbox,
  removeEntry,
  savePhotoKey,
  updateEntry,
  useOutboxStore,
} from "./outbox-store";
import { sendEntry } from "./send-entry";

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

/** After this time, later entries no longer wait for a photo upload. */
const SLOW_UPLOAD_AFTER_MS = 10 * SECOND_MS;

/** Sends `entry` and saves the result. Resolves to the cause if the attempt must be repeated later. */
async function processEntry(
  deviceAdapters: DeviceAdapters,
  entry: OutboxEntry,
): Promise<DeliveryFailure["cause"] | null> {
  const result = await sendEntry(deviceAdapters, entry);

  switch (result.type) {
    case "delivered":
      // React Query notifies screens in a later task. Until then only the entry shows the change.
      await new Promise<void>(notifyManager.schedule);
      await removeEntry(deviceAdapters.photos, entry);
      return null;
    case "photo_uploaded":
      await savePhotoKey(entry.clientId, result.photo);
      return null;
    case "refused":
      await updateEntry(entry.clientId, {
        refusalMessage: result.refusalMessage,
      });
      refreshJob(entry.jobId);
      return null;
    case "retryable":
      return result.cause;
  }
}

/** Returns the delay before the next attempt. */
function recordFailure(
  clientId: string,
  cause: DeliveryFailure["cause"],
): number {
  const previousCount =
    useDeliveryFailureStore.getState()[clientId]?.count ?? 0;
  useDeliveryFailureStore.setState({
    [clientId]: { cause, count: previousCount + 1 },
  });

  return Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** previousCount,
    MAX_RETRY_DELAY_MS,
  );
}

function listUnblockedEntries(): OutboxEntry[] {
  const { entries } = useOutboxStore.getState();
  const failures = useDeliveryFailureStore.getState();

  return entries.filter(
    (entry) => isQueued(entry) && !findBlockingEntry(entry, entries, failures),
  );
}

/** Sends each queued entry once `findBlockingEntry` finds nothing ahead of it, and retries with backoff. */
export function startOutboxDelivery(
  deviceAdapters: DeviceAdapters,
): Unsubscribe {
  const sendingClientIds = new Set<string>();
  const retryTimersByClientId = new Map<
    string,
    ReturnType<typeof setTimeout>
  >();
  let isStopped = false;

  function scheduleRetry(clientId: string, delayMs: number): void {
    if (!isStopped) {
      const timer = setTimeout(() => {
        retryTimersByClientId.delete(clientId);
        sendReadyEntries();
      }, delayMs);
      retryTimersByClientId.set(clientId, timer);
    }
  }

  function recordSlowUpload(clientId: string): void {
    if (!isStopped && !useDeliveryFailureStore.getState()[clientId]) {
      useDeliveryFailureStore.setState({
        [clientId]: { cause: "slow_upload", count: 0 },
      });
      sendReadyEntries();
    }
  }

  async function attemptDelivery(entry: OutboxEntry): Promise<void> {
    const { clientId } = entry;
    sendingClientIds.add(clientId);
    const slowUploadTimer = isAwaitingUpload(entry)
      ? setTimeout(() => recordSlowUpload(clientId), SLOW_UPLOAD_AFTER_MS)
      : undefined;

    try {
      await flushOutbox();

      // The entry is withdrawn if its own save failed, and the user can delete it.
      if (!isStopped && useOutboxStore.getState().entries.includes(entry)) {
        const failureCause = await processEntry(deviceAdapters, entry);
        if (failureCause) {
          scheduleRetry(clientId, recordFailure(clientId, failureCause));
        } else {
          useDeliveryFailureStore.setState({ [clientId]: undefined });
        }
      }
    } catch (storageError) {
      deviceAdapters.crashReporter.reportError(storageError);
      scheduleRetry(clientId, MAX_RETRY_DELAY_MS);
    }

    clearTimeout(slowUploadTimer);
    sendingClientIds.delete(clientId);
    sendReadyEntries();
  }

  function sendReadyEntries(): void {
    if (isStopped || !onlineManager.isOnline()) {
      return;
    }

    for (const entry of listUnblockedEntries()) {
      if (
        !sendingClientIds.has(entry.clientId) &&
        !retryTimersByClientId.has(entry.clientId)
      ) {
        void attemptDelivery(entry);
      }
    }
  }

  function cancelRetries(): void {
    retryTimersByClientId.forEach((timer) => clearTimeout(timer));
    retryTimersByClientId.clear();
  }

  function retryAllEntries(): void {
    cancelRetries();
    sendReadyEntries();
  }

  const subscriptions = [
    onlineManager.subscribe(retryAllEntries),
    focusManager.subscribe(retryAllEntries),
    useOutboxStore.subscribe((state, previousState) => {
      if (state.entries !== previousState.entries) {
        sendReadyEntries();
      }
    }),
  ];
  socket.on("connect", retryAllEntries);
  sendReadyEntries();

  return () => {
    isStopped = true;
    socket.off("connect", retryAllEntries);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    cancelRetries();
    useDeliveryFailureStore.setState({}, true);
  };
}
