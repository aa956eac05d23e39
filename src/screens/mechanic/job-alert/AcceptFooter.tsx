import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useAcceptJob } from "../../../api/jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Text } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { formatCentsCompact } from "../../../utils/money";
import { describeNet } from "../common/payout-labels";

export function AcceptFooter({
  job,
  budgetCents,
}: {
  job: Job;
  budgetCents: number;
}): ReactElement {
  const acceptJob = useAcceptJob(job);
  const isCompact = useIsCompactWidth();

  return (
    <>
      <RequestErrorBanner error={acceptJob.error} onRetry={acceptJob.mutate} />
      {/* A compact screen shows the breakdown only after scrolling. */}
      {isCompact && (
        <Text variant="smallStrong" color="emphasis" align="center">
          {describeNet(job.price)}
        </Text>
      )}
      <Button
        label={`Accept at ${formatCentsCompact(budgetCents)}`}
        isBusy={acceptJob.isPending}
        onPress={acceptJob.mutate}
      />
    </>
  );
}
