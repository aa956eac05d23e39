import type { ReactElement, ReactNode } from "react";
import type { Job } from "../../api/generated";
import { PhotoThumbnails } from "../photo/PhotoThumbnails";
import { Card, Column, Row, SectionLabel, StatusBadge, Text } from "../ui";
import { REPAIR_OUTCOME_APPEARANCE } from "./job-labels";

interface WorkSummaryCardProps {
  job: Pick<Job, "workSummary" | "repairOutcome" | "logbookPhotoKey">;
  /** Shown under the summary. */
  children?: ReactNode;
}

/** Renders nothing until the job is done. */
export function WorkSummaryCard({
  job,
  children,
}: WorkSummaryCardProps): ReactElement | null {
  if (job.workSummary === null) {
    return null;
  }

  return (
    <Card>
      <Row justify="space-between" wrap>
        <SectionLabel>Work done</SectionLabel>
        {job.repairOutcome && (
          <StatusBadge {...REPAIR_OUTCOME_APPEARANCE[job.repairOutcome]} />
        )}
      </Row>
      <Text selectable>{job.workSummary}</Text>
      {job.logbookPhotoKey !== null && (
        <Row>
          <PhotoThumbnails photoKeys={[job.logbookPhotoKey]} />
          <Column gap="none" fill>
            <Text variant="bodyStrong">Logbook entry</Text>
            <Text variant="small" color="secondary">
              Photo of the signed entry
            </Text>
          </Column>
        </Row>
      )}
      {children}
    </Card>
  );
}
