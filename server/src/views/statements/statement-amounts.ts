import type { Actor } from "../../actor.ts";
import { canViewFeeAndNet } from "../pricing/price-view.ts";
import type { StatementAmounts } from "./schemas.ts";
import type { MoneyMovements } from "./select-money-movements.ts";

type StoredAmounts = Required<
  Omit<StatementAmounts, "totalCents" | "revenueCents">
>;

type AmountColumn = MoneyMovements[keyof StoredAmounts];

/** Selects every amount of `movements` through `selectColumn`, which can aggregate it. */
export function selectAmounts<Selection>(
  movements: MoneyMovements,
  selectColumn: (column: AmountColumn) => Selection,
): Record<keyof StoredAmounts, Selection> {
  return {
    labourCents: selectColumn(movements.labourCents),
    calloutCents: selectColumn(movements.calloutCents),
    partsCents: selectColumn(movements.partsCents),
    discountCents: selectColumn(movements.discountCents),
    refundedCents: selectColumn(movements.refundedCents),
    platformFeeCents: selectColumn(movements.platformFeeCents),
    deductedCents: selectColumn(movements.deductedCents),
    mechanicNetCents: selectColumn(movements.mechanicNetCents),
  };
}

export function calculateTotalCents(amounts: StoredAmounts): number {
  const { labourCents, calloutCents, partsCents } = amounts;
  const billedCents = labourCents + calloutCents + partsCents;

  return billedCents - amounts.discountCents - amounts.refundedCents;
}

/** The amounts as `viewer` may see them. */
export function createAmountsView(
  amounts: StoredAmounts,
  viewer: Actor,
): StatementAmounts {
  const totalCents = calculateTotalCents(amounts);
  const view: StatementAmounts = {
    labourCents: amounts.labourCents,
    calloutCents: amounts.calloutCents,
    partsCents: amounts.partsCents,
    discountCents: amounts.discountCents,
    refundedCents: amounts.refundedCents,
    totalCents,
  };

  if (canViewFeeAndNet(viewer.role)) {
    view.platformFeeCents = amounts.platformFeeCents;
    view.deductedCents = amounts.deductedCents;
    view.mechanicNetCents = amounts.mechanicNetCents;
  }
  if (viewer.role === "dispatcher") {
    view.revenueCents = totalCents - amounts.mechanicNetCents;
  }
  return view;
}
