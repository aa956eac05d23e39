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
import { formatCents } from "../utils/money";
import { api, getBody } from "./client";
import type {
  AlertResult,
  Board,
  BoardCounts,
  BoardJob,
  CandidateList,
  CloseJobRequest,
  CompleteJobRequest,
  DecideReviewRequest,
  DispatchJob,
  Refund,
  RefundRequest,
} from "./generated";
import { refreshJob } from "./job-cache";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { useClientId } from "./useClientId";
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
  return useInfiniteQuery<
    Board,
    Error,
    LoadedBoard,
    QueryKey,
    string | undefined
  >({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "board", filter],
    queryFn: ({ pageParam }) =>
      api.getBoard({ query: { ...filter, cursor: pageParam } }).then(getBody),
    initialPageParam: undefined,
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
    queryFn: () => api.getDispatchJob({ path: { id: jobId } }).then(getBody),
  });
}

type DispatchJobMutation<Request> = UseMutationResult<
  DispatchJob,
  Error,
  Request
>;

function useJobCommand<Request>(
  jobId: string,
  sendCommand: (body: Request) => Promise<{ data: DispatchJob }>,
): DispatchJobMutation<Request> {
  return useMutation({
    mutationFn: (body) => sendCommand(body).then(getBody),
    onSuccess: (job) => queryClient.setQueryData(getDispatchJobKey(jobId), job),
    onSettled: () => refreshJob(jobId),
  });
}

export type RepeatAlertMutation = UseMutationResult<AlertResult, Error, void>;

export function useRepeatJobAlert(job: BoardJob): RepeatAlertMutation {
  return useMutation({
    mutationFn: async () => {
      const { data } = await api.repeatJobAlert({
        path: { id: job.id },
        body: { expectedVersion: job.version },
      });
      return data.alertResult;
    },
    onSettled: () => refreshJob(job.id),
  });
}

function getCandidatesKey(jobId: string): QueryKey {
  return [...getDispatchJobKey(jobId), "candidates"];
}

export function useCandidates(jobId: string): UseQueryResult<CandidateList> {
  return useQuery({
    ...useDispatchPolling(),
    queryKey: getCandidatesKey(jobId),
    queryFn: () => api.listCandidates({ path: { id: jobId } }).then(getBody),
  });
}

export function useInviteMechanic(
  jobId: string,
  mechanicId: string,
): UseMutationResult<CandidateList, Error, void> {
  return useMutation({
    mutationFn: () =>
      api
        .inviteMechanic({ path: { id: jobId }, body: { mechanicId } })
        .then(getBody),
    onSuccess: (candidates) =>
      queryClient.setQueryData(getCandidatesKey(jobId), candidates),
    onSettled: () => refreshJob(jobId),
  });
}

export function useDecideReview(
  jobId: string,
): DispatchJobMutation<DecideReviewRequest> {
  return useJobCommand(jobId, (body) =>
    api.decideReview({ path: { id: jobId }, body }),
  );
}

export function useCompleteJob(
  jobId: string,
): DispatchJobMutation<CompleteJobRequest> {
  return useJobCommand(jobId, (body) =>
    api.completeJob({ path: { id: jobId }, body }),
  );
}

export function useCloseJob(
  jobId: string,
): DispatchJobMutation<CloseJobRequest> {
  return useJobCommand(jobId, (body) =>
    api.closeJob({ path: { id: jobId }, body }),
  );
}

export function useRefundPayment(
  jobId: string,
): UseMutationResult<Refund, Error, Omit<RefundRequest, "clientId">> {
  const sendWithClientId = useClientId<Refund>(
    ({ amountCents }) =>
      `Your first attempt arrived, so ${formatCents(amountCents)} is being refunded. The new amount was not.`,
  );

  return useMutation({
    mutationFn: (request) =>
      sendWithClientId((clientId) =>
        api
          .refundPayment({
            path: { id: jobId },
            body: { ...request, clientId },
          })
          .then(getBody),
      ),
    onSettled: () => refreshJob(jobId),
  });
}
