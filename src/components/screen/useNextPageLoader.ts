import type { UseInfiniteQueryResult } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

/** Returns the handler for `onEndReached`. FlashList calls it once, so a call during a refetch is deferred, not dropped. */
export function useNextPageLoader({
  hasNextPage,
  isFetching,
  isRefetching,
  isFetchNextPageError,
  fetchNextPage,
}: UseInfiniteQueryResult<unknown>): () => void {
  const isDeferredRef = useRef(false);

  function loadNextPage(): void {
    isDeferredRef.current = isRefetching;

    if (hasNextPage && !isFetching && !isFetchNextPageError) {
      void fetchNextPage();
    }
  }

  useEffect(() => {
    if (isDeferredRef.current) {
      loadNextPage();
    }
  });

  return loadNextPage;
}
