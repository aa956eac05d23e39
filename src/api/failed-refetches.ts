import { notifyManager, type Query } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { isNetworkError } from "./errors";
import { queryClient } from "./query-client";

/** True for a mounted query that still shows the data from before its latest, failed request. */
function hasFailedRefetch(query: Query): boolean {
  const { status, data, error, fetchStatus, fetchMeta } = query.state;
  const isReconnecting = isNetworkError(error) && fetchStatus === "fetching";

  return (
    status === "error" &&
    data !== undefined &&
    !isReconnecting &&
    !fetchMeta?.fetchMore &&
    query.isActive()
  );
}

function subscribeToCache(listener: () => void): () => void {
  return queryClient
    .getQueryCache()
    .subscribe(notifyManager.batchCalls(listener));
}

export function useHasFailedRefetch(): boolean {
  return useSyncExternalStore(subscribeToCache, () =>
    queryClient.getQueryCache().getAll().some(hasFailedRefetch),
  );
}

export function retryFailedRefetches(): Promise<void> {
  return queryClient.refetchQueries({ predicate: hasFailedRefetch });
}
