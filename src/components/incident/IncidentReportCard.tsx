import type { ReactElement, ReactNode } from "react";
import type { IncidentReport } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatTimeAgo } from "../../utils/time";
import { CardHeading } from "../job/CardHeading";
import { Card, StatusBadge, Text } from "../ui";
import { ReportMessage } from "./ReportMessage";

interface IncidentReportCardProps {
  report: IncidentReport;
  title: string;
  /** Names the author of the reporter's replies. */
  reporterLabel: string;
  /** Shown while the report is unresolved. */
  children: ReactNode;
}

export function IncidentReportCard({
  report,
  title,
  reporterLabel,
  children,
}: IncidentReportCardProps): ReactElement {
  const nowMs = useCurrentTime();
  const isResolved = report.resolvedAt !== null;

  return (
    <Card>
      <CardHeading
        title={title}
        subtitle={`Sent ${formatTimeAgo(report.createdAt, nowMs)}`}
        badge={
          isResolved ? (
            <StatusBadge label="Resolved" tone="success" icon="checkmark" />
          ) : (
            <StatusBadge label="Open" tone="emphasis" />
          )
        }
      />
      <Text color={report.description === null ? "secondary" : "primary"}>
        {report.description ?? "The text was erased with its author's account."}
      </Text>
      {report.replies.map(({ id, isFromDispatch, text, createdAt }) => (
        <ReportMessage
          key={id}
          author={isFromDispatch ? "Dispatch" : reporterLabel}
          isFromDispatch={isFromDispatch}
          text={text}
          sentAt={createdAt}
        />
      ))}
      {report.resolutionNote !== null && report.resolvedAt !== null && (
        <ReportMessage
          author="Note from dispatch"
          isFromDispatch
          text={report.resolutionNote}
          sentAt={report.resolvedAt}
        />
      )}
      {!isResolved && children}
    </Card>
  );
}
