import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import {
  useOwnIncidentReports,
  useReportIncident,
} from "../../../api/incident-reports";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { ListRow, RowGroup } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

/** Starts a report on a posted job. While one is open, its card takes the follow-ups instead. */
export function AskDispatchRow({ job }: { job: Job }): ReactElement {
  const reportIncident = useReportIncident(job.id);
  const isOffered =
    job.status === "posted" && job.allowedActions.includes("report_incident");
  const reportSheet = useSheet();
  const hasOpenReport = useOwnIncidentReports(job.id).data?.some(
    ({ resolvedAt }) => resolvedAt === null,
  );

  return (
    <>
      {isOffered && !hasOpenReport && (
        <RowGroup>
          <ListRow
            icon="headset-outline"
            tone="info"
            title="Ask dispatch"
            onPress={reportSheet.openSheet}
          />
        </RowGroup>
      )}
      <ReasonSheet
        {...reportSheet.sheetProps}
        title="Ask dispatch"
        message="Our dispatch team can call and invite mechanics for you. They are alerted at once and reply on this job."
        fieldLabel="What do you need?"
        placeholder="We have to leave by 6 PM. Is anyone close?"
        confirmLabel="Send to dispatch"
        onSubmit={reportIncident.mutateAsync}
      />
    </>
  );
}
