import { Fragment, type ReactElement } from "react";
import type { PaidEarnings, Price, PriceRow } from "../../api/generated";
import { formatCents, formatDeduction } from "../../utils/money";
import { Column, Divider, Text, TotalRow, ValueRow } from "../ui";

export function isPartsRow({ type }: PriceRow): boolean {
  return type === "parts_line" || type === "parts";
}

export function formatRowLabel({ label, percent }: PriceRow): string {
  return percent === null ? label : `${label} · ${percent}%`;
}

/** Omits the rows that cost nothing, and sets the parts lines apart from the rest. */
export function PriceRows({ rows }: { rows: PriceRow[] }): ReactElement[] {
  const visibleRows = rows.filter(
    (row) => row.amountCents !== 0 || row.type === "parts_line",
  );
  const hasLines = rows.some((row) => row.type === "parts_line");

  return visibleRows.map((row, index) => {
    const previousRow = visibleRows[index - 1];
    const startsGroup =
      hasLines && previousRow && isPartsRow(previousRow) !== isPartsRow(row);

    return (
      <Fragment key={index}>
        {startsGroup && <Divider />}
        <ValueRow
          label={formatRowLabel(row)}
          detail={row.detail}
          isLabelLong={row.type === "parts_line"}
          value={formatCents(row.amountCents)}
          valueColor={row.type === "discount" ? "success" : undefined}
        />
      </Fragment>
    );
  });
}

interface PriceBreakdownProps {
  price: Price;
  refundedCents?: number;
}

/** What the operator pays. */
export function PriceBreakdown({
  price,
  refundedCents = 0,
}: PriceBreakdownProps): ReactElement {
  return (
    <Column>
      <PriceRows rows={price.rows} />
      <Divider />
      <TotalRow label="Total" value={formatCents(price.totalCents)} />
      {refundedCents > 0 && (
        <>
          <ValueRow
            label="Refunds"
            value={formatDeduction(refundedCents)}
            valueColor="info"
          />
          <ValueRow
            label="Paid after refunds"
            value={formatCents(price.totalCents - refundedCents)}
          />
        </>
      )}
    </Column>
  );
}

/** Renders nothing unless a refund came after the mechanic's payout had left. */
export function PlatformBorneNote({
  earnings,
}: {
  earnings: PaidEarnings | null;
}): ReactElement | null {
  if (!earnings || earnings.platformBorneCents === 0) {
    return null;
  }

  return (
    <Text variant="small" color="secondary">
      The payout had already left, so Rampside covers the{" "}
      {formatCents(earnings.platformBorneCents)} share of refunds.
    </Text>
  );
}

interface EarningsBreakdownProps {
  price: Price;
  /** Set once the job is paid. */
  earnings?: PaidEarnings | null;
}

/** What the mechanic earns. Renders nothing for an operator, whose price has no fee or net. */
export function EarningsBreakdown({
  price,
  earnings = null,
}: EarningsBreakdownProps): ReactElement | null {
  if (
    price.platformFeeCents === undefined ||
    price.mechanicNetCents === undefined
  ) {
    return null;
  }

  // The platform funds the discount, so it is no part of a mechanic's figures.
  const chargeRows = price.rows.filter((row) => row.type !== "discount");

  return (
    <Column>
      <PriceRows rows={chargeRows} />
      {price.feePercent !== 0 && (
        <ValueRow
          label={`Fee · ${price.feePercent}%`}
          value={formatDeduction(price.platformFeeCents)}
        />
      )}
      {earnings && earnings.deductedCents > 0 && (
        <ValueRow
          label="Your share of refunds"
          value={formatDeduction(earnings.deductedCents)}
        />
      )}
      <Divider />
      {earnings ? (
        <TotalRow
          label="You earned"
          value={formatCents(earnings.earnedCents)}
        />
      ) : (
        <TotalRow
          label="You earn"
          value={formatCents(price.mechanicNetCents)}
        />
      )}
      <PlatformBorneNote earnings={earnings} />
    </Column>
  );
}
