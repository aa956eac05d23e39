import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { Price } from "./generated";
import { queryKeys } from "./query-keys";

export function useBudgetPreview(
  budgetCents: number | undefined,
): UseQueryResult<Price> {
  return useQuery({
    queryKey: [...queryKeys.pricePreviews, "budget", budgetCents],
    queryFn:
      budgetCents === undefined
        ? skipToken
        : () => api.previewBudget({ body: { budgetCents } }).then(getBody),
    staleTime: 0,
  });
}
