import type { StatementAmounts, UserRole } from "../../../api/generated";
import type { TextColor } from "../../../theme";

export interface Figure {
  label: string;
  amountCents: number;
  color?: TextColor;
}

export interface StatementFigures {
  headline: Figure;
  /** They add up to the headline. Those of 0 are omitted. */
  components: Figure[];
}

function getOperatorFigures(amounts: StatementAmounts): StatementFigures {
  return {
    headline: { label: "Paid", amountCents: amounts.totalCents },
    components: [
      {
        label: "Labor, call-out",
        amountCents: amounts.labourCents + amounts.calloutCents,
      },
      { label: "Parts", amountCents: amounts.partsCents },
      {
        label: "Discounts",
        amountCents: -amounts.discountCents,
        color: "success",
      },
      {
        label: "Refunds",
        amountCents: -amounts.refundedCents,
        color: "success",
      },
    ],
  };
}

function getAmountCents(
  amounts: StatementAmounts,
  name: keyof StatementAmounts,
): number {
  const amountCents = amounts[name];
  if (amountCents === undefined) {
    throw new Error(`the statement's amounts have no ${name}`);
  }

  return amountCents;
}

function getMechanicFigures(amounts: StatementAmounts): StatementFigures {
  return {
    headline: {
      label: "Earned",
      amountCents: getAmountCents(amounts, "mechanicNetCents"),
    },
    components: [
      {
        label: "Labor, call-out",
        amountCents: amounts.labourCents + amounts.calloutCents,
      },
      { label: "Parts", amountCents: amounts.partsCents },
      {
        label: "Fees",
        amountCents: -getAmountCents(amounts, "platformFeeCents"),
      },
      {
        label: "Refunds",
        amountCents: -getAmountCents(amounts, "deductedCents"),
      },
    ],
  };
}

function getDispatcherFigures(amounts: StatementAmounts): StatementFigures {
  return {
    headline: {
      label: "Revenue",
      amountCents: getAmountCents(amounts, "revenueCents"),
    },
    components: [
      {
        label: "Fees",
        amountCents: getAmountCents(amounts, "platformFeeCents"),
      },
      { label: "Discounts", amountCents: -amounts.discountCents },
      {
        label: "Refund share",
        amountCents:
          getAmountCents(amounts, "deductedCents") - amounts.refundedCents,
      },
    ],
  };
}

const FIGURES_BY_ROLE = {
  operator: getOperatorFigures,
  mechanic: getMechanicFigures,
  dispatcher: getDispatcherFigures,
};

export function getStatementFigures(
  amounts: StatementAmounts,
  role: UserRole,
): StatementFigures {
  const { headline, components } = FIGURES_BY_ROLE[role](amounts);

  return {
    headline,
    components: components.filter(({ amountCents }) => amountCents !== 0),
  };
}
