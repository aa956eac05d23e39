import type { InfiniteData } from "@tanstack/react-query";

/** True for the cached data of an infinite query. */
export function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}
