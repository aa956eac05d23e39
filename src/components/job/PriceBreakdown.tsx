import type { ReactElement } from "react";
import type { Price } from "../../api/generated";
import {
  formatCents,
  formatCentsCompact,
  formatDeduction,
} from "../../utils/money";
import { Column, Divider, TotalRow, ValueRow } from "../ui";

function ChargeRows({ price }: { price: Price }): ReactElement {
  const labourLabel =
    price.rateCents === null
      ? "Labour and call-out"
      : `Labour · ${price.hours} h × ${formatCentsCompact(price.rateCents)}`;

  return (
    <>
      <ValueRow label={labourLabel} value={formatCents(price.labourCents)} />
      {price.calloutCents > 0 && (
        <ValueRow label="Call-out" value={formatCents(price.calloutCents)} />
      )}
      {price.partsCents > 0 && (
        <ValueRow label="Parts" value={formatCents(price.partsCents)} />
      )}
    </>
  );
}

/** What the operator pays. */
export function PriceBreakdown({ price }: { price: Price }): ReactElement {
  return (
    <Column>
      <ChargeRows price={price} />
      {price.discountCents > 0 && (
        <ValueRow
          label={`Repeat discount · ${price.discountPercent}%`}
          value={formatDeduction(price.discountCents)}
          valueColor="success"
        />
      )}
      <Divider />
      <TotalRow label="Total" value={formatCents(price.totalCents)} />
    </Column>
  );
}

/** What the mechanic earns. Renders nothing for an operator, whose price has no fee or net. */
export function EarningsBreakdown({
  price,
}: {
  price: Price;
}): ReactElement | null {
  if (
    price.platformFeeCents === undefined ||
    price.mechanicNetCents === undefined
  ) {
    return null;
  }

  return (
    <Column>
      <ChargeRows price={price} />
      <ValueRow
        label={`Fee · ${price.feePercent}%`}
        value={formatDeduction(price.platformFeeCents)}
      />
      <Divider />
      <TotalRow label="You earn" value={formatCents(price.mechanicNetCents)} />
    </Column>
  );
}
