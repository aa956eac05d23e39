import type { ReactElement } from "react";
import type { JobStatus } from "../../api/generated";
import { StepProgress } from "../ui";
import { JOB_STATUS_APPEARANCE } from "./job-labels";

const TIMELINE_STATUSES: JobStatus[] = [
  "posted",
  "matched",
  "en_route",
  "working",
  "done",
];
const TIMELINE_LABELS = TIMELINE_STATUSES.map(
  (status) => JOB_STATUS_APPEARANCE[status].label,
);

/** Renders nothing for a cancelled or expired job. */
export function JobTimeline({
  status,
}: {
  status: JobStatus;
}): ReactElement | null {
  const currentIndex = TIMELINE_STATUSES.indexOf(
    status === "paid" ? "done" : status,
  );

  return currentIndex === -1 ? null : (
    <StepProgress labels={TIMELINE_LABELS} currentIndex={currentIndex} />
  );
}
