import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import type {
  Board,
  BoardCounts,
  BoardJob,
  CompleteJobRequest,
  DispatchJob,
  ReasonRequest,
  Refund,
} from "./generated";
import { refreshJob } from "./job-cache";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { useDispatchPolling } from "./useDispatchPolling";
import { flattenPages } from "./usePagedQuery";

export type BoardGroup = "attention" | "unfilled" | "in_progress";

interface LoadedBoard {
  jobs: BoardJob[];
  counts: BoardCounts | undefined;
}

function mergeBoardPages(data: InfiniteData<Board>): LoadedBoard {
  return { jobs: flattenPages(data), counts: data.pages.at(-1)?.counts };
}

export function useBoard(
  filter: { group: BoardGroup } | { tailNumber: string },
): UseInfiniteQueryResult<LoadedBoard> {
  return useInfiniteQuery<Board, Error, LoadedBoard, QueryKey, string | null>({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "board", filter],
    queryFn: ({ pageParam }) =>
      sendRequest("get", "/dispatch/jobs", {
        params: { ...filter, cursor: pageParam },
      }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: mergeBoardPages,
  });
}

function getDispatchJobKey(jobId: string): QueryKey {
  return [...queryKeys.dispatch, "job", jobId];
}

export function useDispatchJob(jobId: string): UseQueryResult<DispatchJob> {
  return useQuery({
    ...useDispatchPolling(),
    queryKey: getDispatchJobKey(jobId),
    queryFn: () => sendRequest<DispatchJob>("get", `/dispatch/jobs/${jobId}`),
  });
}

export type DispatchJobMutation<Request = void> = UseMutationResult<
  DispatchJob,
  Error,
  Request
>;

function useJobCommand<Request>(
  jobId: string,
  command: "alert-again" | "complete" | "close",
): DispatchJobMutation<Request> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<DispatchJob>("post", `/dispatch/jobs/${jobId}/${command}`, {
        data,
      }),
    onSuccess: (job) => queryClient.setQueryData(getDispatchJobKey(jobId), job),
    onSettled: () => refreshJob(jobId),
  });
}

export function useRepeatJobAlert(jobId: string): DispatchJobMutation {
  return useJobCommand(jobId, "alert-again");
}

export function useCompleteJob(
  jobId: string,
): DispatchJobMutation<CompleteJobRequest> {
  return useJobCommand(jobId, "complete");
}

export function useCloseJob(jobId: string): DispatchJobMutation<ReasonRequest> {
  return useJobCommand(jobId, "close");
}

export function useRefundPayment(
  jobId: string,
): UseMutationResult<Refund, Error, ReasonRequest> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Refund>("post", `/dispatch/jobs/${jobId}/refund`, { data }),
    onSettled: () => refreshJob(jobId),
  });
}
