import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type {
  Account,
  Invitation,
  InviteMemberRequest,
  Job,
  ReceivedInvitation,
  TeamRole,
  UpdateCompanyRequest,
} from "./generated";
import { refreshJob, storeJob } from "./job-cache";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

const ACCOUNT_KEY = [...queryKeys.currentUser, "account"];
const RECEIVED_INVITATIONS_KEY = [...queryKeys.currentUser, "invitations"];

/** Refetches the user, their account and the invitations that they received. */
export function refreshTeam(): void {
  refreshQueries(queryKeys.currentUser);
}

function storeAccount(account: Account): void {
  queryClient.setQueryData(ACCOUNT_KEY, account);
}

export function useAccount({ enabled = true } = {}): UseQueryResult<Account> {
  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => api.getOperatorAccount().then(getBody),
    enabled,
  });
}

export function useUpdateCompany(): UseMutationResult<
  Account,
  Error,
  UpdateCompanyRequest
> {
  return useMutation({
    mutationFn: (body) => api.updateCompany({ body }).then(getBody),
    onSuccess: storeAccount,
  });
}

export function useChangeTeamRole(
  userId: string,
): UseMutationResult<Account, Error, TeamRole> {
  return useMutation({
    mutationFn: (teamRole) =>
      api
        .changeTeamRole({ path: { userId }, body: { teamRole } })
        .then(getBody),
    onSuccess: storeAccount,
    onSettled: refreshTeam,
  });
}

export function useRemoveMember(
  userId: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.removeMember({ path: { userId } }).then(getBody),
    onSettled: refreshTeam,
  });
}

export function useInviteMember(): UseMutationResult<
  Invitation,
  Error,
  InviteMemberRequest
> {
  return useMutation({
    mutationFn: (body) => api.inviteMember({ body }).then(getBody),
    onSettled: refreshTeam,
  });
}

export function useRevokeInvitation(
  id: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.revokeInvitation({ path: { id } }).then(getBody),
    onSettled: refreshTeam,
  });
}

export function useReceivedInvitations(): UseQueryResult<ReceivedInvitation[]> {
  return useQuery({
    queryKey: RECEIVED_INVITATIONS_KEY,
    queryFn: async () => (await api.listReceivedInvitations()).data.items,
  });
}

export function useDeclineInvitation(
  id: string,
): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => api.declineInvitation({ path: { id } }).then(getBody),
    onSettled: refreshTeam,
  });
}

export function useChangeOnSiteMember(
  jobId: string,
): UseMutationResult<Job, Error, string> {
  return useMutation({
    mutationFn: (onSiteUserId) =>
      api
        .changeOnSiteMember({ path: { id: jobId }, body: { onSiteUserId } })
        .then(getBody),
    onSuccess: storeJob,
    onError: () => refreshJob(jobId),
  });
}
