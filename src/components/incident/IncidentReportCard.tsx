import type { ReactElement, ReactNode } from "react";
import type { IncidentReport } from "../../api/generated";
import { useCurrentTime } from "../../hooks/useCurrentTime";
import { formatTimeAgo } from "../../utils/time";
import { CardHeading } from "../job/CardHeading";
import { Card, CardInset, StatusBadge, Text } from "../ui";

interface IncidentReportCardProps {
  report: IncidentReport;
  title: string;
  /** Shown while the report is unresolved. */
  children: ReactNode;
}

export function IncidentReportCard({
  report,
  title,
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
      {report.resolutionNote !== null && (
        <CardInset>
          <Text variant="label" color="secondary">
            Note from dispatch
          </Text>
          <Text>{report.resolutionNote}</Text>
        </CardInset>
      )}
      {!isResolved && children}
    </Card>
  );
}
