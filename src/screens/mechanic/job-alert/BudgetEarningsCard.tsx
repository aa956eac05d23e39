import type { ReactElement } from "react";
import type { Price } from "../../../api/generated";
import { EarningsBreakdown } from "../../../components/job/PriceBreakdown";
import { Card, Text } from "../../../components/ui";

export function BudgetEarningsCard({ price }: { price: Price }): ReactElement {
  return (
    <Card>
      <EarningsBreakdown price={price} />
      <Text variant="small" color="secondary">
        Parts the operator approves are paid to you in full. Extra hours add
        nothing to the budget.
      </Text>
    </Card>
  );
}
