import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { BlockList } from "./generated";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

export function useBlocks({ enabled = true } = {}): UseQueryResult<BlockList> {
  return useQuery({
    queryKey: queryKeys.blocks,
    queryFn: () => api.listBlocks().then(getBody),
    enabled,
  });
}

/** The mutation takes true to block `blockedId`, and false to unblock. */
export function useSetBlock(
  blockedId: string,
): UseMutationResult<unknown, Error, boolean> {
  const request = { path: { id: blockedId } };

  return useMutation({
    mutationFn: (isBlocked) =>
      isBlocked ? api.addBlock(request) : api.removeBlock(request),
    // A block changes the job lists, the quotes and the coverage.
    onSuccess: () => refreshQueries(queryKeys.all),
  });
}
