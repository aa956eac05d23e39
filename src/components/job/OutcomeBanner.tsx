import type { ReactElement } from "react";
import type { Job } from "../../api/generated";
import { Banner } from "../ui";
import { REPAIR_OUTCOME_APPEARANCE } from "./job-labels";

function describeVisits(visitCount: number): string {
  if (visitCount === 1) {
    return "";
  }

  return `, over ${visitCount === 2 ? "two" : visitCount} visits`;
}

/** Renders nothing until the job has an outcome. */
export function OutcomeBanner({ job }: { job: Job }): ReactElement | null {
  if (job.repairOutcome === null || job.mechanic === null) {
    return null;
  }

  const { label, tone, icon } = REPAIR_OUTCOME_APPEARANCE[job.repairOutcome];
  return (
    <Banner tone={tone} icon={icon}>
      {job.repairOutcome === "repaired"
        ? `${label} by ${job.mechanic.displayName}${describeVisits(job.visitCount)}`
        : `${label}. ${job.tailNumber} still needs work.`}
    </Banner>
  );
}
