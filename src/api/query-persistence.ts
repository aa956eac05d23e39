import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { matchQuery, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
} from "@tanstack/react-query-persist-client";
import { useEffect } from "react";
import { useSessionStore } from "./session-store";
import { SECOND_MS } from "../utils/time";
import { isPagedData } from "./paged-data";
import { CACHE_LIFETIME_MS, queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { serializeQueryCache } from "./serialize-query-cache";

/** Increment it when a cached response changes shape. The cache is then fetched again. */
const CACHE_FORMAT_VERSION = 4;

/** Enough for the jobs that `ActiveJobSync` loads. A launch refetches every restored page. */
const MAX_PERSISTED_PAGE_COUNT = 5;

/** Dispatch responses hold other people's identity details. The others are useless later. */
const MEMORY_ONLY_KEYS = [
  queryKeys.dispatch,
  queryKeys.pricePreviews,
  queryKeys.device,
];

const SAVE_INTERVAL_MS = SECOND_MS;

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "rampside.queryCache",
  serialize: serializeQueryCache,
  // This would throttle only the write. `useQueryCachePersistence` throttles the dehydration too.
  throttleTime: 0,
});

/** A cache saved for another account or format is discarded. */
function createCacheBuster(userId: string): string {
  return `${CACHE_FORMAT_VERSION}:${userId}`;
}

// The default would omit a query whose latest refetch failed, although it still has data.
// gcTime restarts at each launch, so only the age limit here keeps the saved cache from growing.
function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    Date.now() - query.state.dataUpdatedAt < CACHE_LIFETIME_MS &&
    !MEMORY_ONLY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

function truncatePages(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }

  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
}

function saveQueryCache(userId: string): Promise<void> {
  return persistQueryClientSave({
    queryClient,
    persister,
    buster: createCacheBuster(userId),
    dehydrateOptions: {
      shouldDehydrateQuery: shouldPersistQuery,
      serializeData: truncatePages,
    },
  });
}

export function restoreQueryCache(userId: string): Promise<void> {
  return persistQueryClientRestore({
    queryClient,
    persister,
    buster: createCacheBuster(userId),
    maxAge: CACHE_LIFETIME_MS,
  });
}

export async function clearQueryCache(): Promise<void> {
  queryClient.clear();

  // Saving the empty cache supersedes a write that is still waiting.
  void persistQueryClientSave({ queryClient, persister });
  await persister.removeClient();
}

/** Saves the cache while `userId` is signed in, and erases it when that session ends. */
export function useQueryCachePersistence(userId: string): void {
  useEffect(() => {
    let saveTimer: ReturnType<typeof setTimeout> | undefined;

    const unsubscribe = queryClient.getQueryCache().subscribe(({ type }) => {
      if (type === "updated" || type === "removed") {
        saveTimer ??= setTimeout(() => {
          saveTimer = undefined;
          void saveQueryCache(userId);
        }, SAVE_INTERVAL_MS);
      }
    });

    return () => {
      unsubscribe();
      clearTimeout(saveTimer);
      if (useSessionStore.getState().user?.id !== userId) {
        void clearQueryCache();
      }
    };
  }, [userId]);
}
