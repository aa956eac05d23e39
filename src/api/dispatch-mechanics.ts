import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import type {
  ApproveMechanicRequest,
  DispatchMechanic,
  MechanicListItem,
  MechanicStatus,
  ReasonRequest,
  RejectMechanicRequest,
} from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { useDispatchPolling } from "./useDispatchPolling";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

function getMechanicKey(mechanicId: string): QueryKey {
  return [...queryKeys.dispatch, "mechanic", mechanicId];
}

/** Pending applications and pending qualifications, oldest first. */
export function useReviewQueue(): PagedQuery<MechanicListItem> {
  return usePagedQuery({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "reviewQueue"],
    path: "/dispatch/review-queue",
  });
}

export function useMechanicList(filter: {
  status: MechanicStatus | undefined;
  search: string;
}): PagedQuery<MechanicListItem> {
  return usePagedQuery({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "mechanics", filter],
    path: "/dispatch/mechanics",
    params: filter,
  });
}

export function useDispatchMechanic(
  mechanicId: string,
): UseQueryResult<DispatchMechanic> {
  return useQuery({
    ...useDispatchPolling(),
    queryKey: getMechanicKey(mechanicId),
    queryFn: () =>
      sendRequest<DispatchMechanic>("get", `/dispatch/mechanics/${mechanicId}`),
    // A review must never start from a cached version of the application.
    gcTime: 0,
  });
}

type MechanicDecision =
  | { action: "approve"; data: ApproveMechanicRequest }
  | { action: "reject"; data: RejectMechanicRequest }
  | { action: "suspend"; data: ReasonRequest }
  | { action: "reinstate"; data?: undefined };

export type DecisionMutation = UseMutationResult<
  DispatchMechanic,
  Error,
  MechanicDecision
>;

export function useMechanicDecision(mechanicId: string): DecisionMutation {
  return useMutation({
    mutationFn: ({ action, data }) =>
      sendRequest<DispatchMechanic>(
        "post",
        `/dispatch/mechanics/${mechanicId}/${action}`,
        { data },
      ),
    onSuccess: (mechanic) =>
      queryClient.setQueryData(getMechanicKey(mechanicId), mechanic),
    onSettled: () => refreshQueries(queryKeys.dispatch),
  });
}
