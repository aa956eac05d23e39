import type { ReactElement } from "react";
import { useAcceptJob } from "../../../api/jobs";
import { RequestErrorBanner } from "../../../components/screen";
import { Button } from "../../../components/ui";
import { formatCentsCompact } from "../../../utils/money";

export function AcceptFooter({
  jobId,
  budgetCents,
}: {
  jobId: string;
  budgetCents: number;
}): ReactElement {
  const acceptJob = useAcceptJob(jobId);

  return (
    <>
      <RequestErrorBanner error={acceptJob.error} onRetry={acceptJob.mutate} />
      <Button
        label={`Accept at ${formatCentsCompact(budgetCents)}`}
        isBusy={acceptJob.isPending}
        onPress={acceptJob.mutate}
      />
    </>
  );
}
