import type { ReactElement } from "react";
import type { JobSummary } from "../../../api/generated";
import {
  PlatformBorneNote,
  PriceBreakdown,
} from "../../../components/job/PriceBreakdown";
import { Card, Divider, Text, ValueRow } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import {
  formatAddition,
  formatCents,
  formatDeduction,
} from "../../../utils/money";
import { describeSettlement } from "./describe-settlement";

/** Leads from the total to what the mechanic keeps. Renders nothing for an operator. */
function EarningsRows({
  summary: { status, price, earnings },
}: {
  summary: JobSummary;
}): ReactElement | null {
  const { role } = useCurrentUser();
  const { feePercent, platformFeeCents, mechanicNetCents, discountCents } =
    price;
  if (platformFeeCents === undefined || mechanicNetCents === undefined) {
    return null;
  }

  const owner = role === "mechanic" ? "Your" : "Mechanic's";
  if (status === "cancelled") {
    return (
      <>
        <Divider />
        <ValueRow label={`${owner} earnings`} value={formatCents(0)} />
      </>
    );
  }

  return (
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
      {earnings && earnings.deductedCents > 0 && (
        <ValueRow
          label={`${owner} share of refunds`}
          value={formatDeduction(earnings.deductedCents)}
        />
      )}
      <ValueRow
        label={`${owner} earnings`}
        detail={earnings ? null : "Once the job is paid"}
        value={formatCents(earnings ? earnings.earnedCents : mechanicNetCents)}
        valueColor="emphasis"
      />
      <PlatformBorneNote earnings={earnings} />
    </>
  );
}

export function CostCard({ summary }: { summary: JobSummary }): ReactElement {
  const { role } = useCurrentUser();

  // For the others, the rows below the total lead to the mechanic's earnings instead.
  const refundedCents = role === "operator" ? summary.refundedCents : 0;

  return (
    <Card>
      <PriceBreakdown price={summary.price} refundedCents={refundedCents} />
      <Text variant="small" color="secondary">
        {describeSettlement(summary)}
      </Text>
      <EarningsRows summary={summary} />
    </Card>
  );
}
