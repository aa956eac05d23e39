import type { ReactElement } from "react";
import { Banner } from "../ui";

export function BudgetHoursNote(): ReactElement {
  return (
    <Banner tone="secondary" icon="time-outline">
      The budget covers all labour, so added hours are recorded and cost
      nothing. Parts are paid on top.
    </Banner>
  );
}
