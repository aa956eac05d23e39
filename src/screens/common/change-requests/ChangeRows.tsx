import type { ReactElement } from "react";
import type { PriceChange } from "../../../api/generated";
import { formatRowLabel } from "../../../components/job/PriceBreakdown";
import { ValueRow } from "../../../components/ui";
import { formatSignedCents } from "../../../utils/money";

export function ChangeRows({
  priceChange,
}: {
  priceChange: PriceChange;
}): ReactElement[] {
  // The platform funds the discount, so it is no part of a mechanic's figures.
  const rows = priceChange.rows.filter(
    ({ type }) =>
      type !== "discount" || priceChange.addedNetCents === undefined,
  );

  return rows.map((row, index) => (
    <ValueRow
      key={index}
      label={formatRowLabel(row)}
      detail={row.detail}
      isLabelLong={row.type === "parts_line"}
      value={
        row.amountCents === 0 ? "No charge" : formatSignedCents(row.amountCents)
      }
      valueColor={
        row.type === "discount" && row.amountCents < 0 ? "success" : undefined
      }
    />
  ));
}
