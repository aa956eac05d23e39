import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { isPartsRow, PriceRows } from "../../../components/job/PriceBreakdown";
import { QuoteNote } from "../../../components/job/QuoteNote";
import { Card, SectionLabel } from "../../../components/ui";

/** The hired quote's lines and note, and the approved lines. Renders nothing if there are none, or none will be billed. */
export function PartsCard({ job }: { job: Job }): ReactElement | null {
  const rows = job.price?.rows.filter(isPartsRow) ?? [];
  const hasLines = rows.some(({ type }) => type === "parts_line");

  if (job.status === "cancelled" || (!hasLines && job.quoteNote === null)) {
    return null;
  }

  return (
    <Card>
      {hasLines && <SectionLabel>Parts and freight</SectionLabel>}
      <PriceRows rows={rows} />
      <QuoteNote note={job.quoteNote} />
    </Card>
  );
}
