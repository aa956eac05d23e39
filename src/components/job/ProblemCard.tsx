import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import { formatAirportDateTime } from "../../utils/time";
import { formatQualifications } from "../mechanic/mechanic-labels";
import { PhotoThumbnails } from "../photo/PhotoThumbnails";
import { Card, Column, Divider, SectionLabel, Text, ValueRow } from "../ui";

export function ProblemCard({ job }: { job: Job }): ReactElement {
  const hasRequirements = job.requiredQualifications.length > 0;

  return (
    <Card>
      <Column gap="sm">
        <SectionLabel>Problem</SectionLabel>
        <Text selectable>{job.problem}</Text>
      </Column>
      <PhotoThumbnails photoKeys={job.photoKeys} />
      {(job.dueAt !== null || hasRequirements) && <Divider />}
      {job.dueAt !== null && (
        <ValueRow
          label="Due"
          value={formatAirportDateTime(job.dueAt, job.airport.timeZone)}
        />
      )}
      {hasRequirements && (
        <ValueRow
          label="Requires"
          value={formatQualifications(job.requiredQualifications)}
        />
      )}
    </Card>
  );
}
