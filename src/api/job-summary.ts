import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { parseTimestamp } from "../utils/time";
import { api, getBody } from "./client";
import type { JobSummary } from "./generated";
import { getJobKey } from "./job-cache";

export function useJobSummary(jobId: string): UseQueryResult<JobSummary> {
  return useQuery({
    queryKey: getJobKey(jobId, "summary"),
    queryFn: () => api.getJobSummary({ path: { id: jobId } }).then(getBody),
  });
}

function formatPdfFileName({
  tailNumber,
  doneAt,
  airport,
}: JobSummary): string {
  const date = parseTimestamp(doneAt, airport.timeZone).toFormat("yyyy-MM-dd");
  return `Rampside-${tailNumber}-${date}.pdf`;
}

/** Downloads the summary's PDF and opens the system share sheet with it. */
export function useShareSummaryPdf(
  summary: JobSummary,
): UseMutationResult<void, Error, void> {
  const { fileSharing } = useDeviceAdapters();

  return useMutation({
    async mutationFn() {
      const { data: pdf } = await api.downloadJobSummary({
        path: { id: summary.jobId },
        responseType: "arraybuffer",
      });

      await fileSharing.shareFile({
        fileName: formatPdfFileName(summary),
        mimeType: "application/pdf",
        bytes: new Uint8Array(pdf),
      });
    },
  });
}
