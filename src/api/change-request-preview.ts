import {
  keepPreviousData,
  skipToken,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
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
    queryFn:
      amounts === null
        ? skipToken
        : ({ signal }) =>
            api
              .previewChange({ path: { id: job.id }, body: amounts, signal })
              .then(getBody),
    placeholderData: amounts === null ? undefined : keepPreviousData,
  });
}
