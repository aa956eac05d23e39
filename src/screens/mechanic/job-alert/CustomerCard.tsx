import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  Avatar,
  Card,
  Column,
  NameText,
  Row,
  Text,
} from "../../../components/ui";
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
        <Column gap="none" fill>
          <NameText variant="bodyStrong">{job.operatorName}</NameText>
          <Row gap="sm" wrap>
            {job.operatorPaidJobCount !== null && (
              <Text variant="small" color="secondary">
                {describePaidJobs(job.operatorPaidJobCount)}
              </Text>
            )}
            {job.hasCardOnFile && (
              <Text variant="small" color="success">
                Card on file
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      {job.allowedActions.includes("send_question") && (
        <AskQuestionButton job={job} />
      )}
    </Card>
  );
}
