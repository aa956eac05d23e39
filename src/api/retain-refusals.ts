import type { QueryCache } from "@tanstack/react-query";
import { isRefusal } from "./errors";

/**
 * Data that the server now refuses, such as a job that another mechanic took, must leave the screen.
 * React Query clears the error whenever a query with no data refetches, so the refusal is restored
 * until a request succeeds or the query's last observer unmounts.
 */
export function retainRefusals(queryCache: QueryCache): void {
  const refusalsByQuery = new WeakMap<object, Error>();

  queryCache.subscribe((event) => {
    const { query } = event;
    const action = event.type === "updated" ? event.action : undefined;
    const isUnobserved =
      event.type === "observerRemoved" && query.getObserversCount() === 0;

    if (action?.type === "success" || isUnobserved) {
      refusalsByQuery.delete(query);
    } else if (action?.type === "error" && isRefusal(action.error)) {
      refusalsByQuery.set(query, action.error);
    }

    const refusal = refusalsByQuery.get(query);
    if (refusal && (action?.type === "error" || action?.type === "fetch")) {
      query.setState({ status: "error", error: refusal, data: undefined });
    }
  });
}
