import { QueryCache, QueryClient, type QueryKey } from "@tanstack/react-query";
import { DAY_MS, SECOND_MS } from "../utils/time";
import { isRefusal } from "./errors";

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

const MAX_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  queryCache: new QueryCache({
    // Data that the server now refuses, such as a job that another mechanic took, must leave the screen.
    onError(error, query) {
      if (isRefusal(error)) {
        query.setState({ data: undefined });
      }
    },
  }),
  defaultOptions: {
    queries: {
      staleTime: 30 * SECOND_MS,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) =>
        failureCount < MAX_RETRY_COUNT && !isRefusal(error),
    },
    // The default mode would pause a mutation while offline and send it later by itself.
    // A gcTime of 0 drops its variables, which can hold a card number, with its screen.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});

async function refreshQueryKey(queryKey: QueryKey): Promise<void> {
  const queriesInProgress = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: "fetching" });
  await queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });

  // A request that was already in progress may have been answered before the change.
  await queryClient.invalidateQueries(
    { predicate: (query) => queriesInProgress.includes(query) },
    { cancelRefetch: false },
  );
}

/** Refetches, in the background, every query whose key starts with one of `queryKeys`. */
export function refreshQueries(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    void refreshQueryKey(queryKey);
  }
}
