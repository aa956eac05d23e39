import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { CardOnFileBadge } from "../../../components/job/CardOnFileBadge";
import { Avatar, Card, Column, Row, Text } from "../../../components/ui";
import { formatCount } from "../../../utils/text";
import { AskQuestionButton } from "./AskQuestionButton";

function describePaidJobs(paidJobCount: number): string {
  if (paidJobCount === 0) {
    return "New customer";
  }

  return paidJobCount < LIMITS.maxCountedPaidJobs
    ? `${formatCount(paidJobCount, "job")} paid`
    : `${LIMITS.maxCountedPaidJobs}+ jobs paid`;
}

export function CustomerCard({ job }: { job: Job }): ReactElement {
  return (
    <Card>
      <Row>
        <Avatar name={job.operatorName} />
        <Column gap="xxs" fill>
          <Text variant="bodyStrong">{job.operatorName}</Text>
          <Text variant="small" color="secondary">
            {job.operatorPaidJobCount !== null &&
              describePaidJobs(job.operatorPaidJobCount)}
          </Text>
          <CardOnFileBadge job={job} />
        </Column>
      </Row>
      {job.allowedActions.includes("send_question") && (
        <AskQuestionButton job={job} />
      )}
    </Card>
  );
}
