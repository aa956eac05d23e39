import type { ReactElement } from "react";
import { useReportIncident } from "../../api/incident-reports";
import { ReasonSheet } from "../form/ReasonSheet";

interface ReportIncidentSheetProps {
  jobId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportIncidentSheet({
  jobId,
  ...sheetProps
}: ReportIncidentSheetProps): ReactElement {
  const reportIncident = useReportIncident(jobId);

  return (
    <ReasonSheet
      {...sheetProps}
      title="Report a problem"
      message="Our dispatch team is alerted at once and replies on this job. Only they see what you write."
      fieldLabel="What went wrong"
      placeholder="A no-show, a safety concern, a dispute…"
      confirmLabel="Send to dispatch"
      onSubmit={reportIncident.mutateAsync}
    />
  );
}
