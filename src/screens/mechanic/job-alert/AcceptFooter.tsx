import type { ReactElement } from "react";
import { getProblem } from "../../../api/errors";
import type { Job } from "../../../api/generated";
import { useAcceptJob } from "../../../api/jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, ButtonRow, Text } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { formatCentsCompact } from "../../../utils/money";
import { describeNet } from "../common/payout-labels";
import { DeclineButton } from "./DeclineButton";

export function AcceptFooter({
  job,
  budgetCents,
  etaAt,
}: {
  job: Job;
  budgetCents: number;
  /** Undefined accepts the proposed arrival. */
  etaAt?: string;
}): ReactElement {
  const acceptJob = useAcceptJob(job, etaAt);
  const isCompact = useIsCompactWidth();
  const hasJobChanged = getProblem(acceptJob.error)?.code === "job_changed";

  return (
    <>
      {hasJobChanged ? (
        <Text
          role="alert"
          variant="smallStrong"
          color="emphasis"
          align="center"
        >
          Not accepted yet. Check the new terms, then accept again.
        </Text>
      ) : (
        <RequestErrorBanner
          error={acceptJob.error}
          onRetry={acceptJob.mutate}
        />
      )}
      {/* A compact screen shows the breakdown only after scrolling. */}
      {isCompact && (
        <Text variant="smallStrong" color="emphasis" align="center">
          {describeNet(job.price)}
        </Text>
      )}
      <ButtonRow>
        <DeclineButton job={job} />
        <Button
          fill
          label={`Accept at ${formatCentsCompact(budgetCents)}`}
          isBusy={acceptJob.isPending}
          onPress={acceptJob.mutate}
        />
      </ButtonRow>
    </>
  );
}
