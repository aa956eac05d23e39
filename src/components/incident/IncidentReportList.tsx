import type { ReactElement } from "react";
import { useOwnIncidentReports } from "../../api/incident-reports";
import { RequestErrorBanner } from "../screen";
import { TextButton } from "../ui";
import { OwnReportCard } from "./OwnReportCard";

/** The signed-in user's reports on the job. Renders nothing when there are none. */
export function IncidentReportList({ jobId }: { jobId: string }): ReactElement {
  const reports = useOwnIncidentReports(jobId);

  return (
    <>
      {reports.data?.map((report) => (
        <OwnReportCard key={report.id} report={report} />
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
