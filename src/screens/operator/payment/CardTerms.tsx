import type { ReactElement } from "react";
import { ListRow, RowGroup, SectionLabel } from "../../../components/ui";

export function CardTerms(): ReactElement {
  return (
    <>
      <SectionLabel>Terms</SectionLabel>
      <RowGroup>
        <ListRow
          icon="time-outline"
          title="Charged 48 hours after Done"
          subtitle="For each job you post with a card on file. A change you approve restarts the 48 hours, and we tell you before we charge."
        />
        <ListRow
          icon="pause-circle-outline"
          title="You can hold the charge"
          subtitle="It waits while a change request or your report of a problem is open."
        />
        <ListRow
          icon="shield-checkmark-outline"
          title="Mechanics see “Card on file”"
          subtitle="So while it backs a job, you can replace the card but not remove it."
        />
      </RowGroup>
    </>
  );
}
