import { create } from "zustand";
import { createPersistedStore } from "../utils/create-persisted-store";

interface TrackingState {
  /** The jobs for which this phone shares its location. */
  jobIds: string[];
  /** The jobs whose sharing was switched on or off here, but not yet on the server. */
  unsyncedJobIds: string[];
}

/** The background task reads it from storage. */
export const useTrackingStore = createPersistedStore<TrackingState>(
  { jobIds: [], unsyncedJobIds: [] },
  { name: "rampside.tracking", version: 1 },
);

/** When the server last accepted a position from this phone, by job id. With no socket, no event says so. */
export const useLastSentStore = create<Record<string, { recordedAt: string }>>(
  () => ({}),
);

export interface JobTracking {
  isTracked: boolean;
  isSynced: boolean;
}

export function getJobTracking(jobId: string): JobTracking {
  const { jobIds, unsyncedJobIds } = useTrackingStore.getState();

  return {
    isTracked: jobIds.includes(jobId),
    isSynced: !unsyncedJobIds.includes(jobId),
  };
}

function setMembership(ids: string[], id: string, isMember: boolean): string[] {
  const otherIds = ids.filter((otherId) => otherId !== id);
  return isMember ? [...otherIds, id] : otherIds;
}

export async function setJobTracking(
  jobId: string,
  { isTracked, isSynced }: JobTracking,
): Promise<void> {
  await useTrackingStore.setState(({ jobIds, unsyncedJobIds }) => ({
    jobIds: setMembership(jobIds, jobId, isTracked),
    unsyncedJobIds: setMembership(unsyncedJobIds, jobId, !isSynced),
  }));
}
