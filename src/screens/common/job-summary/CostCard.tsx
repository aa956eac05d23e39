import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, Divider, Text, ValueRow } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import { formatCents } from "../../../utils/money";
import { describeSettlement } from "./describe-settlement";

export function CostCard({ summary }: { summary: JobSummary }): ReactElement {
  const { role } = useCurrentUser();
  const { feePercent, platformFeeCents, mechanicNetCents, discountCents } =
    summary.price;

  return (
    <Card>
      <PriceBreakdown price={summary.price} />
      <Text variant="small" color="secondary">
        {describeSettlement(summary)}
      </Text>
      {platformFeeCents !== undefined && mechanicNetCents !== undefined && (
        <>
          <Divider />
          <ValueRow
            label={`Fee · ${feePercent}%`}
            value={formatCents(platformFeeCents)}
          />
          <ValueRow
            label={
              role === "mechanic" ? "Your earnings" : "Mechanic's earnings"
            }
            value={formatCents(mechanicNetCents)}
          />
          {discountCents > 0 && (
            <Text variant="small" color="secondary">
              Rampside funds the discount, so it does not lower the earnings.
            </Text>
          )}
        </>
      )}
    </Card>
  );
}
