import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { api, getBody } from "./client";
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
    fetchPage: (cursor) =>
      api.listIncidentReports({ path: { id: jobId }, query: { cursor } }),
  });
}

export function useReportIncident(
  jobId: string,
): UseMutationResult<IncidentReport, Error, string> {
  const sendWithClientId = useClientId<IncidentReport>(
    () =>
      "Your first report reached dispatch, without your later edit. They will reply on this job.",
  );

  return useMutation({
    mutationFn: (description) =>
      sendWithClientId((clientId) =>
        api
          .reportIncident({
            path: { id: jobId },
            body: { clientId, description },
          })
          .then(getBody),
      ),
    onSettled: () => refreshJob(jobId),
  });
}

export function useReplyToIncidentReport(
  report: IncidentReport,
): UseMutationResult<IncidentReport, Error, string> {
  const sendWithClientId = useClientId<IncidentReport>(
    () => "Your first message was sent, without your later edit.",
  );

  return useMutation({
    mutationFn: (text) =>
      sendWithClientId((clientId) =>
        api
          .replyToIncidentReport({
            path: { id: report.id },
            body: { clientId, text },
          })
          .then(getBody),
      ),
    onSettled: () => refreshJob(report.jobId),
  });
}

export function useResolveIncidentReport(
  report: IncidentReport,
): UseMutationResult<IncidentReport, Error, string> {
  return useMutation({
    mutationFn: (note) =>
      api
        .resolveIncidentReport({ path: { id: report.id }, body: { note } })
        .then(getBody),
    onSettled: () => refreshJob(report.jobId),
  });
}
