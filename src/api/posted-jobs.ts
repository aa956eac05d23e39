import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { DeclineJobRequest, Job, RaiseBudgetRequest } from "./generated";
import { refreshJob, removeListedJob, storeJob } from "./job-cache";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

/** The operation is named for its first field, and takes every editable one. */
export type JobEdit = RaiseBudgetRequest;

export function useEditJob(
  jobId: string,
): UseMutationResult<Job, Error, JobEdit> {
  return useMutation({
    mutationFn: (body) =>
      api.raiseBudget({ path: { id: jobId }, body }).then(getBody),
    onSuccess: storeJob,
    onError: () => refreshJob(jobId),
  });
}

export function useDeclineJob(
  jobId: string,
): UseMutationResult<unknown, Error, DeclineJobRequest> {
  return useMutation({
    mutationFn: (body) => api.declineJob({ path: { id: jobId }, body }),
    // Refetching the job itself would show "not available" on the screen that is closing.
    onSuccess() {
      removeListedJob(jobId);
      refreshQueries(queryKeys.jobLists, queryKeys.mechanic);
    },
    onError: () => refreshJob(jobId),
  });
}
