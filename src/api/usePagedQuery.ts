import {
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { getBody } from "./client";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** `data` is the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

export interface PagedQueryOptions<Item> {
  queryKey: QueryKey;
  /** `cursor` is undefined for the first page. */
  fetchPage: (cursor: string | undefined) => Promise<{ data: Page<Item> }>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}

export function createPagedQueryOptions<Item>({
  fetchPage,
  ...queryOptions
}: PagedQueryOptions<Item>): UseInfiniteQueryOptions<
  Page<Item>,
  Error,
  Item[],
  QueryKey,
  string | undefined
> {
  return {
    ...queryOptions,
    queryFn: ({ pageParam }) => fetchPage(pageParam).then(getBody),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  };
}

export function usePagedQuery<Item>(
  options: PagedQueryOptions<Item>,
): PagedQuery<Item> {
  return useInfiniteQuery(createPagedQueryOptions(options));
}
