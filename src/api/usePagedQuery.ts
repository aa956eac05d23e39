import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export interface PagedQueryOptions {
  queryKey: QueryKey;
  path: string;
  params?: Record<string, unknown>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function createPagedQueryOptions<Item>({
  path,
  params,
  ...queryOptions
}: PagedQueryOptions): UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  string | null
> {
  return {
    ...queryOptions,
    queryFn: ({ pageParam }) =>
      sendRequest("get", path, { params: { ...params, cursor: pageParam } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions,
): PagedQuery<Item> {
  return useInfiniteQuery(createPagedQueryOptions<Item>(options));
}
