import type { ReactElement } from "react";
import { RowGroup, ToggleRow } from "../ui";

/** Chooses whether cancelling a job posts its replacement. */
export function RepostToggle(props: {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}): ReactElement {
  return (
    <RowGroup>
      <ToggleRow
        {...props}
        title="Find another mechanic"
        subtitle="Other mechanics are alerted at once"
      />
    </RowGroup>
  );
}
