import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { UnreadCounts } from "./generated";
import { queryKeys } from "./query-keys";

export function useUnreadCounts(): UseQueryResult<UnreadCounts> {
  return useQuery({
    queryKey: queryKeys.unreadCounts,
    queryFn: () => api.getUnreadCounts().then(getBody),
  });
}
