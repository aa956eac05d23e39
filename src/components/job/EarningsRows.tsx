import type { ReactElement } from "react";
import type { JobSummary } from "../../api/generated";
import { useCurrentUser } from "../../session/current-user";
import {
  formatAddition,
  formatCents,
  formatDeduction,
} from "../../utils/money";
import { Divider, ValueRow } from "../ui";
import { PlatformBorneNote } from "./PriceBreakdown";

type EarningsRowsProps = Pick<
  JobSummary,
  "status" | "price" | "refundedCents" | "earnings"
>;

/** Follows a `PriceBreakdown`, and leads from the total to what the mechanic keeps. Renders nothing for an operator. */
export function EarningsRows({
  status,
  price,
  refundedCents,
  earnings,
}: EarningsRowsProps): ReactElement | null {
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
      {refundedCents > 0 && (
        <ValueRow
          label="Total before refunds"
          value={formatCents(price.totalCents)}
        />
      )}
      {discountCents > 0 && (
        <ValueRow
          label="Discount, paid by us"
          value={formatAddition(discountCents)}
        />
      )}
      {feePercent !== 0 && (
        <ValueRow
          label={`Fee · ${feePercent}%`}
          value={formatDeduction(platformFeeCents)}
        />
      )}
      {earnings && earnings.deductedCents > 0 && (
        <ValueRow
          label="Share of refunds"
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
