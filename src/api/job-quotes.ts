import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { playSuccessHaptic } from "../utils/haptics";
import { api, getBody } from "./client";
import type { Job, JobQuote } from "./generated";
import { getJobKey, refreshJob, storeJob } from "./job-cache";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** Sorted by arrival time, without withdrawn quotes. A mechanic receives only their own. */
export function useJobQuotes(
  jobId: string,
  { enabled = true } = {},
): PagedQuery<JobQuote> {
  return usePagedQuery({
    queryKey: getJobKey(jobId, "quotes"),
    enabled,
    fetchPage: (cursor) =>
      api.listJobQuotes({ path: { id: jobId }, query: { cursor } }),
  });
}

export function useHireQuote(
  jobId: string,
): UseMutationResult<Job, Error, { quoteId: string }> {
  return useMutation({
    mutationFn: ({ quoteId }) =>
      api.hireQuote({ path: { id: quoteId } }).then(getBody),
    onSuccess(job) {
      storeJob(job);
      void playSuccessHaptic();
    },
    onError: () => refreshJob(jobId),
  });
}
