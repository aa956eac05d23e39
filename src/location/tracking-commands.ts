import type { LocationAdapter } from "../device/interfaces";
import { setJobTracking, useTrackingStore } from "./tracking-store";

async function stopTrackingIfUnused(location: LocationAdapter): Promise<void> {
  if (useTrackingStore.getState().jobIds.length === 0) {
    await location.stopTracking();
  }
}

/** Takes effect on the phone at once. `syncSharingChanges` tells the server. */
export async function disableSharing(
  location: LocationAdapter,
  jobId: string,
): Promise<void> {
  await setJobTracking(jobId, { isTracked: false, isSynced: false });
  await stopTrackingIfUnused(location);
}

export async function disableAllSharing(
  location: LocationAdapter,
): Promise<void> {
  const { jobIds } = useTrackingStore.getState();

  await Promise.all(
    jobIds.map((jobId) =>
      setJobTracking(jobId, { isTracked: false, isSynced: false }),
    ),
  );
  await location.stopTracking();
}

/** Does not wait for the server, because Android refuses to start tracking once another app is in front. */
export async function enableSharing(
  location: LocationAdapter,
  jobId: string,
): Promise<void> {
  await setJobTracking(jobId, { isTracked: true, isSynced: false });

  try {
    await location.startTracking();
  } catch (error) {
    await disableSharing(location, jobId);
    throw error;
  }
}

/** For a job whose sharing the server ends by itself, so that no request is needed. */
export async function removeTrackedJob(
  location: LocationAdapter,
  jobId: string,
): Promise<void> {
  await setJobTracking(jobId, { isTracked: false, isSynced: true });
  await stopTrackingIfUnused(location);
}

/** The system can end the updates when the app is updated or closed, or when the permission is revoked. */
export async function resumeTracking(location: LocationAdapter): Promise<void> {
  const permission = await location.getPermission();
  const { jobIds } = useTrackingStore.getState();

  if (permission === "granted" && jobIds.length > 0) {
    await location.startTracking();
  } else {
    await disableAllSharing(location);
  }
}
