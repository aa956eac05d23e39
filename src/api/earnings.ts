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

export function useConnectPayoutAccount(): UseMutationResult<
  Earnings,
  Error,
  PayoutAccountRequest
> {
  return useMutation({
    mutationFn: (body) => api.connectPayoutAccount({ body }).then(getBody),
    onSuccess(earnings) {
      queryClient.setQueryData(EARNINGS_KEY, earnings);
      refreshQueries(queryKeys.mechanic);
    },
  });
}
