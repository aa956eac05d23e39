import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { Price } from "./generated";
import { queryKeys } from "./query-keys";

export function useBudgetPreview(
  budgetCents: number | undefined,
): UseQueryResult<Price> {
  return useQuery({
    queryKey: [...queryKeys.pricePreviews, "budget", budgetCents],
    queryFn: () =>
      sendRequest<Price>("post", "/budgets/preview", { data: { budgetCents } }),
    enabled: budgetCents !== undefined,
    staleTime: 0,
  });
}
