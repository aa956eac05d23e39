import type { ReactElement } from "react";
import { useShareStatementCsv, type DateRange } from "../../../api/statements";
import { RequestErrorBanner } from "../../../components/screen";
import { Button } from "../../../components/ui";

export function ExportCsvButton({ range }: { range: DateRange }): ReactElement {
  const shareCsv = useShareStatementCsv(range);

  return (
    <>
      <RequestErrorBanner error={shareCsv.error} onRetry={shareCsv.mutate} />
      <Button
        label="Export CSV"
        icon="share-outline"
        isBusy={shareCsv.isPending}
        onPress={shareCsv.mutate}
      />
    </>
  );
}
