import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { Job, PreviewChangeRequest, PriceChange } from "./generated";
import { queryKeys } from "./query-keys";

/** Has no data while `amounts` is null. Keeps the previous result while the next one loads. */
export function useChangeRequestPreview(
  job: Job,
  amounts: PreviewChangeRequest | null,
): UseQueryResult<PriceChange> {
  return useQuery({
    // An approved change raises the job's version, and with it the total that this one adds to.
    queryKey: [
      ...queryKeys.pricePreviews,
      "changeRequest",
      job.id,
      job.version,
      amounts,
    ],
    queryFn: ({ signal }) =>
      sendRequest<PriceChange>(
        "post",
        `/jobs/${job.id}/change-requests/preview`,
        { data: amounts, signal },
      ),
    enabled: amounts !== null,
    placeholderData: amounts === null ? undefined : keepPreviousData,
  });
}
