import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import { getProblem } from "./errors";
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
    fetchPage: (cursor) => api.listReviewQueue({ query: { cursor } }),
  });
}

export function useMechanicList(filter: {
  status: MechanicStatus | undefined;
  search: string;
}): PagedQuery<MechanicListItem> {
  return usePagedQuery({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "mechanics", filter],
    fetchPage: (cursor) => api.listMechanics({ query: { ...filter, cursor } }),
  });
}

export function useDispatchMechanic(
  mechanicId: string,
): UseQueryResult<DispatchMechanic> {
  return useQuery({
    ...useDispatchPolling(),
    queryKey: getMechanicKey(mechanicId),
    queryFn: () =>
      api.getDispatchMechanic({ path: { userId: mechanicId } }).then(getBody),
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

function sendDecision(
  userId: string,
  { action, data: body }: MechanicDecision,
): Promise<{ data: DispatchMechanic }> {
  const path = { userId };

  switch (action) {
    case "approve":
      return api.approveMechanic({ path, body });
    case "reject":
      return api.rejectMechanic({ path, body });
    case "suspend":
      return api.suspendMechanic({ path, body });
    case "reinstate":
      return api.reinstateMechanic({ path });
  }
}

export function useMechanicDecision(mechanicId: string): DecisionMutation {
  return useMutation({
    mutationFn: (decision) => sendDecision(mechanicId, decision).then(getBody),
    onSuccess: (mechanic) =>
      queryClient.setQueryData(getMechanicKey(mechanicId), mechanic),
    onSettled: () => refreshQueries(queryKeys.dispatch),
  });
}

/** The server's account of another dispatcher's earlier decision, if that is why `decision` failed. */
export function findDecisionConflict(
  decision: DecisionMutation,
): string | undefined {
  const problem = getProblem(decision.error);
  return problem?.code.startsWith("mechanic_") ? problem.title : undefined;
}
