import { api } from "./client";
import type { AuditEvent } from "./generated";
import { queryKeys } from "./query-keys";
import { useDispatchPolling } from "./useDispatchPolling";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

export function useAuditEvents(): PagedQuery<AuditEvent> {
  return usePagedQuery({
    ...useDispatchPolling(),
    queryKey: [...queryKeys.dispatch, "auditEvents"],
    fetchPage: (cursor) => api.listAuditEvents({ query: { cursor } }),
  });
}
