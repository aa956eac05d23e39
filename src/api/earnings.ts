import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { Earnings, Payout, PayoutAccountRequest } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { useClientId } from "./useClientId";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

const EARNINGS_KEY = [...queryKeys.mechanic, "earnings"];

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: EARNINGS_KEY,
    queryFn: () => api.getEarnings().then(getBody),
  });
}

export function usePayouts(): PagedQuery<Payout> {
  return usePagedQuery({
    queryKey: [...queryKeys.mechanic, "payouts"],
    fetchPage: (cursor) => api.listPayouts({ query: { cursor } }),
  });
}

function storeEarnings(earnings: Earnings): void {
  queryClient.setQueryData(EARNINGS_KEY, earnings);
  refreshQueries(queryKeys.mechanic);
}

export function useConnectPayoutAccount(): UseMutationResult<
  Earnings,
  Error,
  PayoutAccountRequest
> {
  const sendWithClientId = useClientId<Earnings>(
    () => "Your first account was already sent.",
  );

  return useMutation({
    mutationFn: (account) =>
      sendWithClientId((clientId) =>
        api
          .connectPayoutAccount({ body: { ...account, clientId } })
          .then(getBody),
      ),
    onSuccess: storeEarnings,
  });
}

export function useCheckPayoutAccount(): UseMutationResult<
  Earnings,
  Error,
  void
> {
  return useMutation({
    mutationFn: () => api.checkPayoutAccount().then(getBody),
    onSuccess: storeEarnings,
  });
}
