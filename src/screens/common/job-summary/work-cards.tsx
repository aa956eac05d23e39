import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { formatAirportTitle } from "../../../components/job/job-labels";
import { WorkSummaryCard } from "../../../components/job/WorkSummaryCard";
import {
  Card,
  Divider,
  SectionLabel,
  Text,
  ValueRow,
} from "../../../components/ui";
import { joinDetails } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";

export function CompletedWorkCard({
  summary,
}: {
  summary: JobSummary;
}): ReactElement {
  return (
    <WorkSummaryCard job={summary}>
      <Divider />
      <ValueRow label="Mechanic" value={summary.mechanicName} />
      {summary.certNumber !== null && (
        <ValueRow label="Certificate" value={`A&P ${summary.certNumber}`} />
      )}
      <ValueRow
        label="Completed"
        value={formatAirportDateTime(summary.doneAt, summary.airport.timeZone)}
      />
    </WorkSummaryCard>
  );
}

export function RequestedWorkCard({
  summary,
}: {
  summary: JobSummary;
}): ReactElement {
  return (
    <Card>
      <SectionLabel>Reported problem</SectionLabel>
      <Text selectable>{summary.problem}</Text>
      <Divider />
      <ValueRow
        label="Aircraft"
        value={joinDetails(summary.tailNumber, summary.aircraftType)}
      />
      <ValueRow label="Airport" value={formatAirportTitle(summary.airport)} />
      <ValueRow label="Operator" value={summary.operatorName} />
      <ValueRow
        label="Posted"
        value={formatAirportDateTime(
          summary.createdAt,
          summary.airport.timeZone,
        )}
      />
    </Card>
  );
}
