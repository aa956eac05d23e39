import type { ReactElement } from "react";
import type { IncidentReport } from "../../../api/generated";
import { useResolveIncidentReport } from "../../../api/incident-reports";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { IncidentReportCard } from "../../../components/incident/IncidentReportCard";
import { Button } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";

interface ResolvableReportProps {
  report: IncidentReport;
  isFromOperator: boolean;
}

export function ResolvableReport({
  report,
  isFromOperator,
}: ResolvableReportProps): ReactElement {
  const resolveReport = useResolveIncidentReport(report);
  const noteSheet = useSheet();

  return (
    <>
      <IncidentReportCard
        report={report}
        title={isFromOperator ? "Operator's report" : "Mechanic's report"}
      >
        <Button
          label="Resolve"
          variant="secondary"
          onPress={noteSheet.openSheet}
        />
      </IncidentReportCard>
      <ReasonSheet
        {...noteSheet.sheetProps}
        title="Resolve this report"
        message={`${report.reporterName} receives your note. The job itself does not change.`}
        fieldLabel="Note"
        placeholder="What you did, and what happens next"
        confirmLabel="Send and resolve"
        onSubmit={resolveReport.mutateAsync}
      />
    </>
  );
}
