import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { playSuccessHaptic } from "../utils/haptics";
import { SECOND_MS } from "../utils/time";
import { api, getBody } from "./client";
import { isRefusal } from "./errors";
import type {
  CancelJobRequest,
  Job,
  JobStatus,
  PostJobRequest,
} from "./generated";
import {
  ACTIVE_JOBS_KEY,
  findListedJob,
  getJobKey,
  refreshJob,
  selectNewerJob,
  storeJob,
} from "./job-cache";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import {
  createPagedQueryOptions,
  usePagedQuery,
  type PagedQuery,
  type PagedQueryOptions,
} from "./usePagedQuery";

/** Socket events can be lost, so an open job is also polled. */
const ACTIVE_JOB_POLL_INTERVAL_MS = 30 * SECOND_MS;

const FINAL_STATUSES: JobStatus[] = ["paid", "cancelled", "expired"];

const NEARBY_JOBS_OPTIONS: PagedQueryOptions<Job> = {
  queryKey: [...queryKeys.jobLists, "nearby"],
  fetchPage: (cursor) => api.listNearbyJobs({ query: { cursor } }),
};

type JobGroup = "active" | "past";

function getJobListOptions(group: JobGroup): PagedQueryOptions<Job> {
  return {
    queryKey:
      group === "active" ? ACTIVE_JOBS_KEY : [...queryKeys.jobLists, group],
    fetchPage: (cursor) => api.listJobs({ query: { group, cursor } }),
  };
}

export function useJobList(group: JobGroup): PagedQuery<Job> {
  return usePagedQuery(getJobListOptions(group));
}

export function useNearbyJobs(): PagedQuery<Job> {
  return usePagedQuery(NEARBY_JOBS_OPTIONS);
}

/** A mechanic's Home mounts these lists once the profile has loaded, which would be a second round trip. */
export function prefetchMechanicJobs(): void {
  for (const options of [getJobListOptions("active"), NEARBY_JOBS_OPTIONS]) {
    void queryClient.prefetchInfiniteQuery(createPagedQueryOptions(options));
  }
}

export type JobQuery = Pick<
  UseQueryResult<Job>,
  "data" | "error" | "isPaused" | "refetch"
>;

/** Also reads the job's copy in a cached list, so that it opens at once, offline too. */
export function useJob(jobId: string): JobQuery {
  const {
    data: fetchedJob,
    error,
    isPaused,
    refetch,
  } = useQuery({
    queryKey: getJobKey(jobId),
    async queryFn({ client, queryKey }) {
      const { data: job } = await api.getJob({ path: { id: jobId } });
      return selectNewerJob(client.getQueryData(queryKey), job);
    },
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data && !FINAL_STATUSES.includes(state.data.status)
        ? ACTIVE_JOB_POLL_INTERVAL_MS
        : false,
  });

  const listedJob = findListedJob(jobId);
  const job = fetchedJob ? selectNewerJob(listedJob, fetchedJob) : listedJob;

  const isListedJobRefused = listedJob !== undefined && isRefusal(error);
  useEffect(() => {
    if (isListedJobRefused) {
      refreshQueries(queryKeys.jobLists);
    }
  }, [isListedJobRefused]);

  return { data: isRefusal(error) ? undefined : job, error, isPaused, refetch };
}

export function usePostJob(): UseMutationResult<Job, Error, PostJobRequest> {
  return useMutation({
    mutationFn: (body) => api.postJob({ body }).then(getBody),
    onSuccess: storeJob,
  });
}

/** Accepts the terms of `shownJob`, which the server refuses if they have changed. It also proposes a missing `etaAt`. */
export function useAcceptJob(
  shownJob: Job,
  etaAt?: string,
): UseMutationResult<Job, Error, void> {
  return useMutation({
    mutationFn: () =>
      api
        .acceptJob({
          path: { id: shownJob.id },
          body: { expectedVersion: shownJob.version, etaAt },
        })
        .then(getBody),
    onSuccess(job) {
      storeJob(job);
      void playSuccessHaptic();
    },
    onError: () => refreshJob(shownJob.id),
  });
}

export function useChangeArrival(
  jobId: string,
): UseMutationResult<Job, Error, string> {
  return useMutation({
    mutationFn: (etaAt) =>
      api.changeArrival({ path: { id: jobId }, body: { etaAt } }).then(getBody),
    onSuccess: storeJob,
    onError: () => refreshJob(jobId),
  });
}

/** Resolves with the replacement. */
export function useReplaceMechanic(
  jobId: string,
): UseMutationResult<Job, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.replaceMechanic({ path: { id: jobId } }).then(getBody),
    onSuccess: storeJob,
    onSettled: () => refreshJob(jobId),
  });
}

export function useCancelJob(
  jobId: string,
): UseMutationResult<Job, Error, CancelJobRequest> {
  return useMutation({
    mutationFn: (body) =>
      api.cancelJob({ path: { id: jobId }, body }).then(getBody),
    onSuccess: storeJob,
    onError: () => refreshJob(jobId),
  });
}
