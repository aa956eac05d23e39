import { api } from "./client";
import type { LevelTerms } from "./generated";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** Every level's requirements, fee and payout schedule, lowest level first. */
export function useLevels(): PagedQuery<LevelTerms> {
  return usePagedQuery({
    queryKey: [...queryKeys.mechanic, "levels"],
    fetchPage: () => api.listLevels(),
  });
}
