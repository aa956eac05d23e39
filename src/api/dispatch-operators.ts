import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { DispatchOperator, OperatorListItem } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { useDispatchPolling } from "./useDispatchPolling";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

export type OperatorStatus = "active" | "suspended";

function getOperatorKey(operatorId: string): QueryKey {
  return [...queryKeys.dispatch, "operator", operatorId];
}

export function useOperatorList(filter: {
  status: OperatorStatus | undefined;
  search: string;
}): PagedQuery<OperatorListItem> {
  return usePagedQuery({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "operators", filter],
    fetchPage: (cursor) => api.listOperators({ query: { ...filter, cursor } }),
  });
}

export function useDispatchOperator(
  operatorId: string,
): UseQueryResult<DispatchOperator> {
  return useQuery({
    ...useDispatchPolling(),
    queryKey: getOperatorKey(operatorId),
    queryFn: () =>
      api.getDispatchOperator({ path: { id: operatorId } }).then(getBody),
  });
}

interface OperatorDecision {
  action: "suspend" | "reinstate";
  reason: string;
}

export function useOperatorDecision(
  operatorId: string,
): UseMutationResult<DispatchOperator, Error, OperatorDecision> {
  return useMutation({
    mutationFn: ({ action, reason }) => {
      const request = { path: { id: operatorId }, body: { reason } };
      const response =
        action === "suspend"
          ? api.suspendOperator(request)
          : api.reinstateOperator(request);
      return response.then(getBody);
    },
    onSuccess: (operator) =>
      queryClient.setQueryData(getOperatorKey(operatorId), operator),
    onSettled: () => refreshQueries(queryKeys.dispatch),
  });
}
