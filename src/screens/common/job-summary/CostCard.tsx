import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import { PriceBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, Divider, Text, ValueRow } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import {
  formatAddition,
  formatCents,
  formatDeduction,
} from "../../../utils/money";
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
          {discountCents > 0 && (
            <ValueRow
              label="Discount, paid by us"
              value={formatAddition(discountCents)}
            />
          )}
          <ValueRow
            label={`Fee · ${feePercent}%`}
            value={formatDeduction(platformFeeCents)}
          />
          <ValueRow
            label={
              role === "mechanic" ? "Your earnings" : "Mechanic's earnings"
            }
            value={formatCents(mechanicNetCents)}
            valueColor="emphasis"
          />
        </>
      )}
    </Card>
  );
}
