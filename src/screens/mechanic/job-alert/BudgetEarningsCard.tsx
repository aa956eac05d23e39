import type { ReactElement, ReactNode } from "react";
import type { Price } from "../../../api/generated";
import {
  Card,
  Column,
  Divider,
  StackingRow,
  Text,
} from "../../../components/ui";
import { formatCents } from "../../../utils/money";

export function BudgetEarningsCard({
  price: { mechanicNetCents, feePercent },
  children,
}: {
  price: Price;
  children: ReactNode;
}): ReactElement | null {
  if (mechanicNetCents === undefined) {
    return null;
  }

  const net = formatCents(mechanicNetCents);

  return (
    <Card>
      <Column gap="xxs">
        <StackingRow
          accessible
          aria-label={`You earn: ${net}`}
          trailing={
            <Text variant="title" color="emphasis">
              {net}
            </Text>
          }
        >
          <Text variant="bodyStrong">You earn</Text>
        </StackingRow>
        <Text variant="small" color="secondary">
          {feePercent === 0
            ? "Paid to you directly"
            : `After the ${feePercent}% fee`}
          , plus approved parts. Extra hours add nothing.
        </Text>
      </Column>
      <Divider />
      {children}
    </Card>
  );
}
