import { useServerClockStore } from "../api/server-clock";
import type { DeviceAdapters } from "../device/device-adapters";
import {
  POSITION_INTERVAL_MS,
  type DevicePosition,
} from "../device/interfaces";
import { loadPersistedStore } from "../utils/create-persisted-store";
import { SECOND_MS } from "../utils/time";
import { sendPosition } from "./send-position";
import { syncSharingChanges } from "./sync-sharing";
import { removeTrackedJob } from "./tracking-commands";
import {
  getJobTracking,
  useLastSentStore,
  useTrackingStore,
} from "./tracking-store";

/** iOS delivers a position every second. Android keeps to the interval, but can be slightly early. */
const THROTTLE_MS = POSITION_INTERVAL_MS - SECOND_MS;

function isSharingActive(jobId: string): boolean {
  const { isTracked, isSynced } = getJobTracking(jobId);
  return isTracked && isSynced;
}

async function reportPosition(
  { location, tokenStorage }: DeviceAdapters,
  { lat, lng, recordedAtMs }: DevicePosition,
): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.readToken(),
    loadPersistedStore(useTrackingStore),
  ]);
  const { jobIds } = useTrackingStore.getState();
  if (token === null || jobIds.length === 0) {
    return location.stopTracking();
  }

  await syncSharingChanges(location, token);

  const { offsetMs } = useServerClockStore.getState();
  const recordedAt = new Date(recordedAtMs + offsetMs).toISOString();
  for (const jobId of jobIds.filter(isSharingActive)) {
    const result = await sendPosition(token, { jobId, lat, lng, recordedAt });

    if (result === "sent") {
      useLastSentStore.setState({
        [jobId]: { recordedAt: new Date().toISOString() },
      });
    }

    // A refusal does not apply if sharing was switched on again during the request.
    if (result === "refused" && isSharingActive(jobId)) {
      await removeTrackedJob(location, jobId);
    }
  }
}

/** Call it at the entry's module scope. The system can run the task with no React tree, so it reads from storage. */
export function defineLocationTask(deviceAdapters: DeviceAdapters): void {
  let lastRecordedAtMs = -Infinity;

  deviceAdapters.location.defineTask(async (position) => {
    // The difference is negative after the phone's clock is set back.
    if (Math.abs(position.recordedAtMs - lastRecordedAtMs) <= THROTTLE_MS) {
      return;
    }

    lastRecordedAtMs = position.recordedAtMs;
    await reportPosition(deviceAdapters, position).catch(
      deviceAdapters.crashReporter.reportError,
    );
  });
}
