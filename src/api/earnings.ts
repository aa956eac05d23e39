import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { Earnings, Payout, PayoutAccountRequest } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

const EARNINGS_KEY = [...queryKeys.mechanic, "earnings"];

export function useEarnings(): UseQueryResult<Earnings> {
  return useQuery({
    queryKey: EARNINGS_KEY,
    queryFn: () => sendRequest<Earnings>("get", "/mechanic/earnings"),
  });
}

export function usePayouts(): PagedQuery<Payout> {
  return usePagedQuery({
    queryKey: [...queryKeys.mechanic, "payouts"],
    path: "/mechanic/payouts",
  });
}

export function useConnectPayoutAccount(): UseMutationResult<
  Earnings,
  Error,
  PayoutAccountRequest
> {
  return useMutation({
    mutationFn: (data) =>
      sendRequest<Earnings>("put", "/mechanic/payout-account", { data }),
    onSuccess(earnings) {
      queryClient.setQueryData(EARNINGS_KEY, earnings);
      refreshQueries(queryKeys.mechanic);
    },
  });
}
