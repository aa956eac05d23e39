import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import type {
  MechanicPublicProfile,
  Review,
  ReviewJobRequest,
} from "./generated";
import { refreshJob } from "./job-cache";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

export function usePublicMechanicProfile(
  mechanicId: string,
): UseQueryResult<MechanicPublicProfile> {
  return useQuery({
    queryKey: [...queryKeys.publicMechanic, mechanicId],
    queryFn: () =>
      sendRequest<MechanicPublicProfile>("get", `/mechanics/${mechanicId}`),
  });
}

export function useMechanicReviews(mechanicId: string): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: [...queryKeys.publicMechanic, mechanicId, "reviews"],
    path: `/mechanics/${mechanicId}/reviews`,
  });
}

export function useReviewJob(
  jobId: string,
): UseMutationResult<Review, Error, ReviewJobRequest> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Review>("post", `/jobs/${jobId}/review`, { data }),
    onSuccess: () => refreshQueries(queryKeys.publicMechanic),
    onSettled: () => refreshJob(jobId),
  });
}
