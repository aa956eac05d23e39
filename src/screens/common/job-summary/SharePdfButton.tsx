import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { useShareSummaryPdf } from "../../../api/job-summary";
import { RequestErrorBanner } from "../../../components/screen";
import { Button } from "../../../components/ui";

export function SharePdfButton({
  summary,
}: {
  summary: JobSummary;
}): ReactElement {
  const sharePdf = useShareSummaryPdf(summary);

  return (
    <>
      <RequestErrorBanner error={sharePdf.error} onRetry={sharePdf.mutate} />
      <Button
        label="Share PDF"
        icon="share-outline"
        isBusy={sharePdf.isPending}
        onPress={sharePdf.mutate}
      />
    </>
  );
}
