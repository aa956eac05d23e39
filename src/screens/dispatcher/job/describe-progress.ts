import type { DispatchJob } from "../../../api/generated";
import {
  describeDeparture,
  formatArrivalHeadline,
} from "../../../components/job/arrival-time";
import {
  formatJobEventTime,
  formatOutcomeHeadline,
  getJobAppearance,
} from "../../../components/job/job-labels";
import { formatCents } from "../../../utils/money";
import { formatTimeAgo } from "../../../utils/time";

interface ProgressText {
  title: string;
  subtitle: string;
}

export function isUnderWay({ status }: DispatchJob): boolean {
  return status === "matched" || status === "en_route" || status === "working";
}

export function describeProgress(
  job: DispatchJob,
  nowMs: number,
): ProgressText {
  const postedText = `Posted ${formatTimeAgo(job.createdAt, nowMs)}`;

  function describeTime(label: string, timestamp: string | null): string {
    return formatJobEventTime(label, timestamp, job) ?? postedText;
  }

  if (job.isMechanicUnavailable && isUnderWay(job)) {
    return { title: "Mechanic unavailable", subtitle: postedText };
  }

  if (job.pause) {
    return {
      title: "Waiting for parts",
      subtitle: describeTime("Due back", job.pause.returnAt),
    };
  }

  switch (job.status) {
    case "matched":
    case "en_route":
      return {
        title: formatArrivalHeadline(job, nowMs),
        subtitle:
          job.etaAt === null ? postedText : describeDeparture(job, nowMs),
      };
    case "working":
      return {
        title: "At the aircraft",
        subtitle: describeTime("Since", job.workingAt),
      };
    case "done":
      return {
        title: formatOutcomeHeadline(job),
        subtitle: describeTime("Done", job.doneAt),
      };
    case "paid":
      return {
        title: getJobAppearance(job).label,
        subtitle:
          job.refundedCents > 0
            ? `${formatCents(job.refundedCents)} went back to the operator`
            : describeTime("Operator paid", job.paidAt),
      };
    default:
      return { title: getJobAppearance(job).label, subtitle: postedText };
  }
}
