import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { api, getBody } from "./client";
import type { Statement, StatementEntry } from "./generated";
import { getJobKey } from "./job-cache";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** ISO dates, both inclusive. */
export interface DateRange {
  from: string;
  to: string;
}

export function useStatement(range: DateRange): UseQueryResult<Statement> {
  return useQuery({
    queryKey: [...queryKeys.statements, "totals", range],
    queryFn: () => api.getStatement({ query: range }).then(getBody),
  });
}

export function useStatementEntries(
  range: DateRange,
): PagedQuery<StatementEntry> {
  return usePagedQuery({
    queryKey: [...queryKeys.statements, "entries", range],
    fetchPage: (cursor) =>
      api.listStatementEntries({ query: { ...range, cursor } }),
  });
}

/** Downloads the statement's CSV and opens the system share sheet with it. */
export function useShareStatementCsv(
  range: DateRange,
): UseMutationResult<void, Error, void> {
  const { fileSharing } = useDeviceAdapters();

  return useMutation({
    async mutationFn() {
      const { data: csv } = await api.downloadStatement({
        query: range,
        responseType: "arraybuffer",
      });

      await fileSharing.shareFile({
        fileName: `Rampside-statement-${range.from}-to-${range.to}.csv`,
        mimeType: "text/csv",
        bytes: new Uint8Array(csv),
      });
    },
  });
}

export function useSetPurchaseOrder(
  jobId: string,
): UseMutationResult<unknown, Error, string> {
  return useMutation({
    // Mutations of one scope run in order, so an earlier text cannot overwrite a later one.
    scope: { id: `purchase-order-${jobId}` },
    mutationFn: (purchaseOrder) =>
      api.setPurchaseOrder({ path: { id: jobId }, body: { purchaseOrder } }),
    onSuccess: () =>
      refreshQueries(getJobKey(jobId, "summary"), queryKeys.statements),
  });
}
