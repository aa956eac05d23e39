import type { ReactElement } from "react";
import type { IncidentReport } from "../../api/generated";
import { useReplyToIncidentReport } from "../../api/incident-reports";
import { ReasonSheet } from "../form/ReasonSheet";

interface ReportReplySheetProps {
  report: IncidentReport;
  title: string;
  message: string;
  isOpen: boolean;
  onClose: () => void;
}

/** Render it outside the card's actions, so that the typed text survives a resolution from another phone. */
export function ReportReplySheet({
  report,
  ...sheetProps
}: ReportReplySheetProps): ReactElement {
  const replyToReport = useReplyToIncidentReport(report);

  return (
    <ReasonSheet
      {...sheetProps}
      fieldLabel="Message"
      confirmLabel="Send"
      onSubmit={replyToReport.mutateAsync}
    />
  );
}
