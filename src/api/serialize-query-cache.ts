import { partialMatchKey, type DehydratedState } from "@tanstack/react-query";
import type { PersistedClient } from "@tanstack/react-query-persist-client";
import { createContactDetailsReplacer } from "./contact-details";
import { ACTIVE_JOBS_KEY, listCachedActiveJobs } from "./job-cache";
import { queryKeys } from "./query-keys";

/** Android cannot read back a stored value of more than about 2 MB. */
const MAX_SAVED_QUERY_BYTES = 1_500_000;

type SavedQuery = DehydratedState["queries"][number];

/** Home opens from these. */
const HOME_KEYS = [ACTIVE_JOBS_KEY, queryKeys.mechanic];

/** Home's queries, then those of active jobs, then the rest. Within each group, the most recently updated first. */
function sortByPriority(queries: SavedQuery[]): SavedQuery[] {
  const activeJobIds = new Set<unknown>(
    listCachedActiveJobs().map(({ id }) => id),
  );

  function getRank({ queryKey }: SavedQuery): number {
    if (HOME_KEYS.some((homeKey) => partialMatchKey(queryKey, homeKey))) {
      return 0;
    }

    return queryKey.some((part) => activeJobIds.has(part)) ? 1 : 2;
  }

  return [...queries].sort(
    (left, right) =>
      getRank(left) - getRank(right) ||
      right.state.dataUpdatedAt - left.state.dataUpdatedAt,
  );
}

/** Omits each query that no longer fits in `MAX_SAVED_QUERY_BYTES`. */
function selectFittingQueries(queries: SavedQuery[]): SavedQuery[] {
  const encoder = new TextEncoder();
  const fittingQueries: SavedQuery[] = [];
  let remainingBytes = MAX_SAVED_QUERY_BYTES;

  for (const query of queries) {
    const { byteLength } = encoder.encode(JSON.stringify(query));
    if (byteLength <= remainingBytes) {
      fittingQueries.push(query);
      remainingBytes -= byteLength;
    }
  }

  return fittingQueries;
}

/** A request's error holds its headers, and so the session token, which belongs in `TokenStorage` only. */
function removeErrors(query: SavedQuery): SavedQuery {
  return {
    ...query,
    state: {
      ...query.state,
      status: "success",
      error: null,
      fetchFailureReason: null,
    },
  };
}

export function serializeQueryCache(client: PersistedClient): string {
  const queries = selectFittingQueries(
    sortByPriority(client.clientState.queries.map(removeErrors)),
  );

  return JSON.stringify(
    { ...client, clientState: { queries, mutations: [] } },
    createContactDetailsReplacer(),
  );
}
