import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { sendRequest } from "./client";
import type { IncidentReport } from "./generated";
import { getJobKey, refreshJob } from "./job-cache";
import { useClientId } from "./useClientId";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** The signed-in user's reports on the job, newest first. */
export function useOwnIncidentReports(
  jobId: string,
): PagedQuery<IncidentReport> {
  return usePagedQuery({
    queryKey: getJobKey(jobId, "incidentReports"),
    path: `/jobs/${jobId}/incident-reports`,
  });
}

export function useReportIncident(
  jobId: string,
): UseMutationResult<IncidentReport, Error, string> {
  const sendWithClientId = useClientId();

  return useMutation({
    mutationFn: (description) =>
      sendWithClientId((clientId) =>
        sendRequest<IncidentReport>("post", `/jobs/${jobId}/incident-reports`, {
          data: { clientId, description },
        }),
      ),
    onSettled: () => refreshJob(jobId),
  });
}

export function useResolveIncidentReport(
  report: IncidentReport,
): UseMutationResult<IncidentReport, Error, string> {
  return useMutation({
    mutationFn: (note) =>
      sendRequest<IncidentReport>(
        "post",
        `/dispatch/incident-reports/${report.id}/resolve`,
        { data: { note } },
      ),
    onSettled: () => refreshJob(report.jobId),
  });
}
