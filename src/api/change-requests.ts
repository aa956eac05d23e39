import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { ChangeRequest } from "./generated";
import { LIMITS } from "./generated/limits";
import { getJobKey, refreshJob } from "./job-cache";

export type ChangeDecision = "approve" | "decline";

/** All of the job's requests, newest first. */
export function useChangeRequests(
  jobId: string,
  { enabled = true } = {},
): UseQueryResult<ChangeRequest[]> {
  return useQuery({
    queryKey: getJobKey(jobId, "changeRequests"),
    queryFn: () =>
      api
        .listChangeRequests({
          path: { id: jobId },
          query: { limit: LIMITS.maxChangeRequestsPerJob },
        })
        .then(getBody),
    select: (page) => page.items,
    // Paying another job can add the repeat discount, with no event for this one.
    staleTime: 0,
    enabled,
  });
}

/** `onDecided` also runs if a socket event unmounts the caller before the response arrives. */
export function useDecideChange(
  { id, jobId }: ChangeRequest,
  onDecided: () => void,
): UseMutationResult<ChangeRequest, Error, ChangeDecision> {
  return useMutation({
    mutationFn: (decision) =>
      (decision === "approve" ? api.approveChange : api.declineChange)({
        path: { id },
      }).then(getBody),
    onSuccess: onDecided,
    onSettled: () => refreshJob(jobId),
  });
}

export function useWithdrawChange({
  id,
  jobId,
}: ChangeRequest): UseMutationResult<ChangeRequest, Error, void> {
  return useMutation({
    mutationFn: () => api.withdrawChange({ path: { id } }).then(getBody),
    onSettled: () => refreshJob(jobId),
  });
}
