import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { parseTimestamp } from "../utils/time";
import { sendRequest } from "./client";
import type { JobSummary } from "./generated";
import { getJobKey } from "./job-cache";

export function useJobSummary(jobId: string): UseQueryResult<JobSummary> {
  return useQuery({
    queryKey: getJobKey(jobId, "summary"),
    queryFn: () => sendRequest<JobSummary>("get", `/jobs/${jobId}/summary`),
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
      const pdf = await sendRequest<ArrayBuffer>(
        "get",
        `/jobs/${summary.jobId}/summary.pdf`,
        { responseType: "arraybuffer" },
      );

      await fileSharing.shareFile({
        fileName: formatPdfFileName(summary),
        mimeType: "application/pdf",
        bytes: new Uint8Array(pdf),
      });
    },
  });
}
