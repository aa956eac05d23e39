import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import { matchQuery, type Query } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  persistQueryClientSubscribe,
} from "@tanstack/react-query-persist-client";
import { useEffect } from "react";
import { z } from "zod";
import { useSessionStore } from "../store/session";
import { CACHE_LIFETIME_MS, queryClient } from "./query-client";
import { queryKeys } from "./query-keys";

/** Increment it when a cached response changes shape. The cache is then fetched again. */
const CACHE_FORMAT_VERSION = 1;

/** Android cannot read back a stored value of more than about 2 MB. */
const MAX_PERSISTED_PAGE_COUNT = 2;

/** Dispatch responses hold other people's identity details. The others are useless later. */
const MEMORY_ONLY_KEYS = [
  queryKeys.dispatch,
  queryKeys.pricePreviews,
  queryKeys.device,
];

const pagedDataSchema = z.object({
  pages: z.array(z.unknown()),
  pageParams: z.array(z.unknown()),
});

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: "rampside.queryCache",
});

/** A cache saved for another account or format is discarded. */
function createCacheBuster(userId: string): string {
  return `${CACHE_FORMAT_VERSION}:${userId}`;
}

// The default would omit a query whose latest refetch failed, although it still has data.
function shouldPersistQuery(query: Query): boolean {
  return (
    query.state.data !== undefined &&
    !MEMORY_ONLY_KEYS.some((queryKey) => matchQuery({ queryKey }, query))
  );
}

function truncatePages(data: unknown): unknown {
  const pagedData = pagedDataSchema.safeParse(data).data;
  if (!pagedData) {
    return data;
  }

  return {
    pages: pagedData.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: pagedData.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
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

  // Saving the empty cache supersedes a throttled write that is still waiting.
  void persistQueryClientSave({ queryClient, persister });
  await persister.removeClient();
}

/** Saves the cache while `userId` is signed in, and erases it when that session ends. */
export function useQueryCachePersistence(userId: string): void {
  useEffect(() => {
    const unsubscribe = persistQueryClientSubscribe({
      queryClient,
      persister,
      buster: createCacheBuster(userId),
      dehydrateOptions: {
        shouldDehydrateQuery: shouldPersistQuery,
        shouldDehydrateMutation: () => false,
        serializeData: truncatePages,
      },
    });

    return () => {
      unsubscribe();
      if (useSessionStore.getState().user?.id !== userId) {
        void clearQueryCache();
      }
    };
  }, [userId]);
}
