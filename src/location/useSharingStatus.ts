import { useIsOffline } from "../api/connectivity";
import type { Job } from "../api/generated";
import { useJobLocation } from "../api/job-location";
import { useCurrentTime } from "../hooks/useCurrentTime";
import { SECOND_MS } from "../utils/time";
import { isLocationStale } from "./location-age";
import { useLastSentStore, useTrackingStore } from "./tracking-store";

const UPDATE_INTERVAL_MS = 5 * SECOND_MS;

export interface SharingStatus {
  /** The phone that sends the positions. Null while sharing is off. */
  source: "this_phone" | "other_phone" | null;
  /** What the operator has. "paused" is shown to them as "location paused". */
  position: "none" | "live" | "paused";
}

function useSharingSource(job: Job): SharingStatus["source"] {
  const { jobIds, unsyncedJobIds } = useTrackingStore();

  if (jobIds.includes(job.id)) {
    return "this_phone";
  }

  // An unsynced job that is not tracked was switched off here.
  return job.isLocationShared && !unsyncedJobIds.includes(job.id)
    ? "other_phone"
    : null;
}

export function useSharingStatus(job: Job): SharingStatus {
  const source = useSharingSource(job);
  const location = useJobLocation(job);
  const lastSentPosition = useLastSentStore((state) => state[job.id]);
  const nowMs = useCurrentTime(UPDATE_INTERVAL_MS);
  const isOffline = useIsOffline();

  // Offline, this phone cannot know what the other one sends.
  const isUnknown = source === "other_phone" && isOffline;
  const positions = [location, lastSentPosition].flatMap(
    (position) => position ?? [],
  );
  if (source === null || isUnknown || positions.length === 0) {
    return { source, position: "none" };
  }

  const isPaused = positions.every((position) =>
    isLocationStale(position, nowMs),
  );
  return { source, position: isPaused ? "paused" : "live" };
}
