import { skipToken, useQuery, type QueryKey } from "@tanstack/react-query";
import type { Job, JobLocation, LocationEvent } from "./generated";
import { findCachedJob, getJobKey, updateCachedJob } from "./job-cache";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { useServerClockStore } from "./server-clock";

function getLocationKey(jobId: string): QueryKey {
  return [...queryKeys.jobLocations, jobId];
}

function selectNewerLocation(
  location: JobLocation,
  otherLocation: JobLocation | undefined,
): JobLocation {
  return otherLocation && otherLocation.recordedAt > location.recordedAt
    ? otherLocation
    : location;
}

/** A position is cached apart from its job, so that it re-renders only the callers of `useJobLocation`. */
export function storeJobLocation({ jobId, ...location }: LocationEvent): void {
  queryClient.setQueryData<JobLocation>(
    getLocationKey(jobId),
    (cachedLocation) => selectNewerLocation(location, cachedLocation),
  );

  // A response in flight can predate the first position, so the job is fetched again after it.
  if (findCachedJob(jobId)?.location === null) {
    refreshQueries(getJobKey(jobId), queryKeys.jobLists);
  }

  // Only the job says whether there is a position to show, so the first one is stored there too.
  updateCachedJob(jobId, (job) =>
    job.isLocationShared && job.location === null ? { ...job, location } : job,
  );
}

/** The newer of the job's position and the latest one from the socket. Its `recordedAt` is by this phone's clock. */
export function useJobLocation(job: Job): JobLocation | null {
  const { data: receivedLocation } = useQuery<JobLocation>({
    queryKey: getLocationKey(job.id),
    queryFn: skipToken,
  });
  const offsetMs = useServerClockStore((state) => state.offsetMs);

  if (!job.location) {
    return null;
  }

  const location = selectNewerLocation(job.location, receivedLocation);
  const recordedAtMs = Date.parse(location.recordedAt) - offsetMs;
  return { ...location, recordedAt: new Date(recordedAtMs).toISOString() };
}
