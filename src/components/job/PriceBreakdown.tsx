import type { ReactElement } from "react";
import type { Price, PriceRow } from "../../api/generated";
import { formatCents, formatDeduction } from "../../utils/money";
import { Column, Divider, TotalRow, ValueRow } from "../ui";

/** Omits the rows that cost nothing. */
function PriceRows({ rows }: { rows: PriceRow[] }): ReactElement {
  return (
    <>
      {rows
        .filter((row) => row.amountCents !== 0)
        .map(({ type, label, detail, percent, amountCents }, index) => (
          <ValueRow
            key={index}
            label={percent === null ? label : `${label} · ${percent}%`}
            detail={detail}
            value={formatCents(amountCents)}
            valueColor={type === "discount" ? "success" : undefined}
          />
        ))}
    </>
  );
}

/** What the operator pays. */
export function PriceBreakdown({ price }: { price: Price }): ReactElement {
  return (
    <Column>
      <PriceRows rows={price.rows} />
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

  // The platform funds the discount, so it is no part of a mechanic's figures.
  const chargeRows = price.rows.filter((row) => row.type !== "discount");

  return (
    <Column>
      <PriceRows rows={chargeRows} />
      <ValueRow
        label={`Fee · ${price.feePercent}%`}
        value={formatDeduction(price.platformFeeCents)}
      />
      <Divider />
      <TotalRow label="You earn" value={formatCents(price.mechanicNetCents)} />
    </Column>
  );
}
