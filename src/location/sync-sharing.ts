import { isAxiosError } from "axios";
import { getProblem, isRefusal } from "../api/errors";
import { updateCachedJob } from "../api/job-cache";
import { putLocationSharing } from "../api/locations";
import type { LocationAdapter } from "../device/interfaces";
import { removeTrackedJob } from "./tracking-commands";
import {
  getJobTracking,
  setJobTracking,
  useTrackingStore,
} from "./tracking-store";

let activeSync: Promise<unknown> | null = null;

/** The server answers job_matched while the job's On the way is still in the outbox. */
function isFinalRefusal(error: unknown): boolean {
  return isRefusal(error) && getProblem(error)?.code !== "job_matched";
}

async function syncJob(
  location: LocationAdapter,
  token: string,
  jobId: string,
): Promise<void> {
  const { isTracked } = getJobTracking(jobId);

  try {
    await putLocationSharing(token, jobId, isTracked);
  } catch (error) {
    if (!isAxiosError(error)) {
      throw error;
    }

    if (isFinalRefusal(error)) {
      await removeTrackedJob(location, jobId);
    }
    return;
  }

  // Until its refetch, the cached job would look shared from another phone.
  if (!isTracked) {
    updateCachedJob(jobId, (job) => ({
      ...job,
      isLocationShared: false,
      location: null,
    }));
  }

  // The toggle can change again during the request.
  if (getJobTracking(jobId).isTracked === isTracked) {
    await setJobTracking(jobId, { isTracked, isSynced: true });
  }
}

/** Tells the server where sharing was switched on or off. Concurrent calls share one run, to keep requests in order. */
export async function syncSharingChanges(
  location: LocationAdapter,
  token: string,
): Promise<void> {
  const { unsyncedJobIds } = useTrackingStore.getState();

  activeSync ??= Promise.all(
    unsyncedJobIds.map((jobId) => syncJob(location, token, jobId)),
  ).finally(() => {
    activeSync = null;
  });
  await activeSync;
}
