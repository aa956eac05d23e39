import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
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
      api
        .getMechanicPublicProfile({ path: { userId: mechanicId } })
        .then(getBody),
  });
}

export function useMechanicReviews(mechanicId: string): PagedQuery<Review> {
  return usePagedQuery({
    queryKey: [...queryKeys.publicMechanic, mechanicId, "reviews"],
    fetchPage: (cursor) =>
      api.listMechanicReviews({
        path: { userId: mechanicId },
        query: { cursor },
      }),
  });
}

export function useReviewJob(
  jobId: string,
): UseMutationResult<Review, Error, ReviewJobRequest> {
  return useMutation({
    mutationFn: (body) =>
      api.reviewJob({ path: { id: jobId }, body }).then(getBody),
    onSuccess: () => refreshQueries(queryKeys.publicMechanic),
    onSettled: () => refreshJob(jobId),
  });
}

export function useReportReview(
  jobId: string,
): UseMutationResult<unknown, Error, string> {
  return useMutation({
    mutationFn: (reason) =>
      api.reportReview({ path: { id: jobId }, body: { reason } }),
  });
}
