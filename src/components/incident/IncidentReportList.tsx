import type { ReactElement } from "react";
import { useOwnIncidentReports } from "../../api/incident-reports";
import { RequestErrorBanner } from "../screen";
import { Text, TextButton } from "../ui";
import { IncidentReportCard } from "./IncidentReportCard";

/** The signed-in user's reports on the job. Renders nothing when there are none. */
export function IncidentReportList({ jobId }: { jobId: string }): ReactElement {
  const reports = useOwnIncidentReports(jobId);

  return (
    <>
      {reports.data?.map((report) => (
        <IncidentReportCard key={report.id} report={report} title="Your report">
          <Text variant="small" color="secondary">
            Dispatch is looking into it. We will notify you when they reply.
          </Text>
        </IncidentReportCard>
      ))}
      {reports.isFetchNextPageError && (
        <RequestErrorBanner
          error={reports.error}
          onRetry={reports.fetchNextPage}
        />
      )}
      {reports.hasNextPage && (
        <TextButton
          label="Show earlier reports"
          disabled={reports.isFetchingNextPage}
          onPress={reports.fetchNextPage}
        />
      )}
    </>
  );
}
