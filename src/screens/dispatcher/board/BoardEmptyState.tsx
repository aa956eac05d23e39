import type { ReactElement } from "react";
import type { BoardGroup } from "../../../api/dispatch-jobs";
import { Banner, StateMessage } from "../../../components/ui";

const EMPTY_STATES = {
  attention: {
    icon: "checkmark-done",
    tone: "success",
    title: "All clear",
    message:
      "Unfilled, late, unpaid and reported jobs appear here, worst first.",
  },
  unfilled: {
    icon: "radio",
    tone: "secondary",
    title: "No unfilled jobs",
    message: "Nobody is waiting for a mechanic right now.",
  },
  in_progress: {
    icon: "construct",
    tone: "secondary",
    title: "No jobs in progress",
    message: "A job appears here from its match until it is paid.",
  },
  search: {
    icon: "search",
    tone: "secondary",
    title: "No jobs found",
    message:
      "Part of a tail number finds active jobs. Type all of it to find past ones too.",
  },
} as const;

interface BoardEmptyStateProps {
  listName: BoardGroup | "search";
  hasTopPriorityJob: boolean;
}

export function BoardEmptyState({
  listName,
  hasTopPriorityJob,
}: BoardEmptyStateProps): ReactElement {
  if (listName === "attention" && hasTopPriorityJob) {
    return (
      <Banner tone="secondary" icon="checkmark-done">
        Nothing else right now.
      </Banner>
    );
  }

  return <StateMessage {...EMPTY_STATES[listName]} />;
}
