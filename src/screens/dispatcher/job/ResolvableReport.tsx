import type { ReactElement } from "react";
import { getProblem } from "../../../api/errors";
import type { IncidentReport } from "../../../api/generated";
import { useResolveIncidentReport } from "../../../api/incident-reports";
import { ReasonSheet } from "../../../components/form/ReasonSheet";
import { IncidentReportCard } from "../../../components/incident/IncidentReportCard";
import { ReportReplySheet } from "../../../components/incident/ReportReplySheet";
import { Button, ButtonRow } from "../../../components/ui";
import type { SheetRefusal } from "../../../components/ui/ConfirmSheet";
import { useSheet } from "../../../hooks/useSheet";

interface ResolvableReportProps {
  report: IncidentReport;
  isFromOperator: boolean;
}

function describeEarlierResolution({
  reporterName,
  resolutionNote,
}: IncidentReport): SheetRefusal {
  const earlierNote =
    resolutionNote === null
      ? ""
      : ` ${reporterName} was told: “${resolutionNote}”`;

  return {
    title: "Your note was not sent",
    message: `This report was already resolved.${earlierNote}`,
    dismissLabel: "Back to the job",
  };
}

export function ResolvableReport({
  report,
  isFromOperator,
}: ResolvableReportProps): ReactElement {
  const resolveReport = useResolveIncidentReport(report);
  const replySheet = useSheet();
  const noteSheet = useSheet();
  const isAlreadyResolved =
    getProblem(resolveReport.error)?.code === "incident_report_resolved";

  return (
    <>
      <IncidentReportCard
        report={report}
        title={isFromOperator ? "Operator's report" : "Mechanic's report"}
        reporterLabel={report.reporterName}
      >
        <ButtonRow>
          <Button
            label="Reply"
            icon="chatbubble-outline"
            variant="secondary"
            fill
            onPress={replySheet.openSheet}
          />
          <Button
            label="Resolve"
            icon="checkmark"
            variant="secondary"
            fill
            onPress={noteSheet.openSheet}
          />
        </ButtonRow>
      </IncidentReportCard>
      <ReportReplySheet
        {...replySheet.sheetProps}
        report={report}
        title="Reply to this report"
        message={`${report.reporterName} can answer you. The report stays open.`}
      />
      <ReasonSheet
        {...noteSheet.sheetProps}
        refusal={
          isAlreadyResolved ? describeEarlierResolution(report) : undefined
        }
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
