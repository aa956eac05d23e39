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
import { isQueued, type OutboxEntry } from "./outbox-entry";
import {
  flushOutbox,
  removeEntry,
  updateEntry,
  useOutboxStore,
} from "./outbox-store";
import { sendEntry } from "./send-entry";

const FIRST_RETRY_DELAY_MS = SECOND_MS;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

interface Backoff {
  delayMs: number;
  timer: ReturnType<typeof setTimeout>;
}

function listQueuedEntries(): OutboxEntry[] {
  return useOutboxStore.getState().entries.filter(isQueued);
}

/** Sends `entry` and saves the result. Resolves to false if the attempt must be repeated later. */
async function processEntry(
  deviceAdapters: DeviceAdapters,
  entry: OutboxEntry,
): Promise<boolean> {
  const result = await sendEntry(deviceAdapters, entry);

  switch (result.type) {
    case "delivered":
      // React Query notifies screens in a later task. Until then only the entry shows the change.
      await new Promise<void>(notifyManager.schedule);
      await removeEntry(deviceAdapters.photos, entry);
      return true;
    case "photo_uploaded":
      await updateEntry(entry.clientId, { photoKey: result.photoKey });
      return true;
    case "refused":
      await updateEntry(entry.clientId, {
        refusalMessage: result.refusalMessage,
      });
      refreshJob(entry.jobId);
      return true;
    case "retryable":
      return false;
  }
}

/** Sends each job's entries one at a time, oldest first. Jobs do not wait for each other. */
export function startOutboxDelivery(
  deviceAdapters: DeviceAdapters,
): Unsubscribe {
  const sendingJobIds = new Set<string>();
  const backoffsByJobId = new Map<string, Backoff>();
  let isStopped = false;

  function scheduleRetry(jobId: string): void {
    if (isStopped) {
      return;
    }

    const previous = backoffsByJobId.get(jobId);
    const delayMs = previous
      ? Math.min(2 * previous.delayMs, MAX_RETRY_DELAY_MS)
      : FIRST_RETRY_DELAY_MS;
    backoffsByJobId.set(jobId, {
      delayMs,
      timer: setTimeout(() => void drainQueue(jobId), delayMs),
    });
  }

  async function findSendableEntry(
    jobId: string,
  ): Promise<OutboxEntry | undefined> {
    await flushOutbox();

    return isStopped || !onlineManager.isOnline()
      ? undefined
      : listQueuedEntries().find((entry) => entry.jobId === jobId);
  }

  async function drainQueue(jobId: string): Promise<void> {
    if (sendingJobIds.has(jobId)) {
      return;
    }

    sendingJobIds.add(jobId);
    clearTimeout(backoffsByJobId.get(jobId)?.timer);

    try {
      let entry = await findSendableEntry(jobId);
      while (entry && (await processEntry(deviceAdapters, entry))) {
        backoffsByJobId.delete(jobId);
        entry = await findSendableEntry(jobId);
      }

      if (entry) {
        scheduleRetry(jobId);
      }
    } catch (storageError) {
      deviceAdapters.crashReporter.reportError(storageError);
      scheduleRetry(jobId);
    } finally {
      sendingJobIds.delete(jobId);
    }
  }

  function drainAllQueues(): void {
    listQueuedEntries().forEach(({ jobId }) => void drainQueue(jobId));
  }

  const subscriptions = [
    onlineManager.subscribe(drainAllQueues),
    focusManager.subscribe(drainAllQueues),
    useOutboxStore.subscribe((state, previousState) => {
      if (state.entries !== previousState.entries) {
        drainAllQueues();
      }
    }),
  ];
  socket.on("connect", drainAllQueues);
  drainAllQueues();

  return () => {
    isStopped = true;
    socket.off("connect", drainAllQueues);
    subscriptions.forEach((unsubscribe) => unsubscribe());
    backoffsByJobId.forEach(({ timer }) => clearTimeout(timer));
  };
}
