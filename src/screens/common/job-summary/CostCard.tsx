import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { EarningsRows } from "../../../components/job/EarningsRows";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, Text } from "../../../components/ui";
import { describeSettlement } from "./describe-settlement";

export function CostCard({ summary }: { summary: JobSummary }): ReactElement {
  return (
    <Card>
      <PriceBreakdown
        price={summary.price}
        refundedCents={summary.refundedCents}
      />
      <Text variant="small" color="secondary">
        {describeSettlement(summary)}
      </Text>
      <EarningsRows {...summary} />
    </Card>
  );
}
