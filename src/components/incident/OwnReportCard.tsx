import type { ReactElement } from "react";
import type { IncidentReport } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import { Button, Text } from "../ui";
import { IncidentReportCard } from "./IncidentReportCard";
import { ReportReplySheet } from "./ReportReplySheet";

export function OwnReportCard({
  report,
}: {
  report: IncidentReport;
}): ReactElement {
  const replySheet = useSheet();
  const isAwaitingDispatch = !report.replies.at(-1)?.isFromDispatch;

  return (
    <>
      <IncidentReportCard
        report={report}
        title="Your report"
        reporterLabel="You"
      >
        {isAwaitingDispatch && (
          <Text variant="small" color="secondary">
            Dispatch is looking into it. We will notify you when they reply.
          </Text>
        )}
        <Button
          label={isAwaitingDispatch ? "Add to report" : "Reply to dispatch"}
          icon="chatbubble-outline"
          variant="secondary"
          onPress={replySheet.openSheet}
        />
      </IncidentReportCard>
      <ReportReplySheet
        {...replySheet.sheetProps}
        report={report}
        title="Write to dispatch"
        message="Only our dispatch team sees what you write."
      />
    </>
  );
}
