import type { ReactElement } from "react";
import type { ChangeRequest } from "../../../api/generated";
import { ValueRow } from "../../../components/ui";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import {
  formatAddition,
  formatCentsCompact,
  formatDeduction,
} from "../../../utils/money";

function AddedLabourRow({ request }: { request: ChangeRequest }): ReactElement {
  const { rateCents, addedLabourCents } = request.priceChange;
  const isCompact = useIsCompactWidth();
  const label = `${isCompact ? "Added" : "Added labour ·"} ${request.addHours} h`;

  return rateCents === null ? (
    <ValueRow label={label} value="No charge" />
  ) : (
    <ValueRow
      label={`${label} × ${formatCentsCompact(rateCents)}`}
      value={formatAddition(addedLabourCents)}
    />
  );
}

export function AddedAmountRows({
  request,
}: {
  request: ChangeRequest;
}): ReactElement {
  const {
    addedPartsCents,
    addedDiscountCents,
    discountPercent,
    addedNetCents,
  } = request.priceChange;

  // The platform funds the discount, so it is no part of a mechanic's figures.
  const isDiscountShown = addedDiscountCents > 0 && addedNetCents === undefined;

  return (
    <>
      {request.addHours > 0 && <AddedLabourRow request={request} />}
      {addedPartsCents > 0 && (
        <ValueRow label="Added parts" value={formatAddition(addedPartsCents)} />
      )}
      {isDiscountShown && (
        <ValueRow
          label={`Repeat discount · ${discountPercent}%`}
          value={formatDeduction(addedDiscountCents)}
          valueColor="success"
        />
      )}
    </>
  );
}
