import type { ReactElement } from "react";
import type { BoardGroup } from "../../../api/dispatch-jobs";
import { Row, SectionLabel, TextButton } from "../../../components/ui";

const GROUP_HEADINGS: Record<BoardGroup, string> = {
  attention: "Also needs attention",
  unfilled: "Unfilled jobs",
  in_progress: "Jobs in progress",
};

export function GroupHeading({
  group,
  onClear,
}: {
  group: BoardGroup;
  onClear: () => void;
}): ReactElement {
  return (
    <Row justify="space-between" wrap>
      <SectionLabel>{GROUP_HEADINGS[group]}</SectionLabel>
      {group !== "attention" && (
        <TextButton label="Clear filter" size="small" onPress={onClear} />
      )}
    </Row>
  );
}
