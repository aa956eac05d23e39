import { QueryClient, type Query, type QueryKey } from "@tanstack/react-query";
import { DAY_MS, SECOND_MS } from "../utils/time";
import { isRefusal } from "./errors";
import { isPagedData } from "./paged-data";
import { retainRefusals } from "./retain-refusals";

export const CACHE_LIFETIME_MS = 14 * DAY_MS;

const MAX_RETRY_COUNT = 1;
const THROTTLE_PER_PAGE_MS = 250;
const MAX_THROTTLE_MS = 5 * SECOND_MS;

export const queryClient = new QueryClient({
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

retainRefusals(queryClient.getQueryCache());

const outdatedQueries = new WeakSet<Query>();
const refreshingQueries = new WeakSet<Query>();

/** A refetch requests every loaded page again, so a longer list is refetched less often. */
async function waitForThrottle({ state: { data } }: Query): Promise<void> {
  if (isPagedData(data) && data.pages.length > 1) {
    const delayMs = Math.min(
      data.pages.length * THROTTLE_PER_PAGE_MS,
      MAX_THROTTLE_MS,
    );
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
}

/** All the calls that arrive during a refetch or its throttle interval share one further refetch. */
async function refreshQuery(query: Query): Promise<void> {
  outdatedQueries.add(query);
  if (refreshingQueries.has(query)) {
    return;
  }
  refreshingQueries.add(query);

  while (outdatedQueries.has(query)) {
    // A request that is already in progress may have been answered before the change.
    if (query.state.fetchStatus === "fetching") {
      await Promise.allSettled([query.promise]);
    }

    outdatedQueries.delete(query);
    await queryClient.invalidateQueries(
      { predicate: (candidate) => candidate === query },
      { cancelRefetch: false },
    );
    await waitForThrottle(query);
  }

  refreshingQueries.delete(query);
}

/** Refetches every query whose key starts with one of `queryKeys`: now if it is mounted, else when it next is. */
export function refreshQueries(...queryKeys: QueryKey[]): void {
  for (const queryKey of queryKeys) {
    for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
      if (query.isActive() || query.state.fetchStatus === "fetching") {
        void refreshQuery(query);
      } else {
        query.invalidate();
      }
    }
  }
}
