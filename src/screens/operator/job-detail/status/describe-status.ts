import type { Job } from "../../../../api/generated";
import {
  describeDeparture,
  formatArrivalHeadline,
} from "../../../../components/job/arrival-time";
import {
  formatJobEventTime,
  formatOutcomeHeadline,
  formatUnavailableHeadline,
} from "../../../../components/job/job-labels";
import { formatDriveTime } from "../../../../location/location-age";
import { formatCents } from "../../../../utils/money";
import { joinDetails } from "../../../../utils/text";

interface StatusText {
  headline: string;
  detail: string | null;
}

/** A job with no promised arrival shows the drive from the mechanic's base. */
function describeTravel(job: Job, nowMs: number): string | null {
  if (job.etaAt !== null) {
    return describeDeparture(job, nowMs);
  }

  return (
    job.travelFromBase &&
    `Based ${formatDriveTime(job.travelFromBase.driveMinutes)} away`
  );
}

function isUnrepaired({ repairOutcome }: Job): boolean {
  return repairOutcome !== null && repairOutcome !== "repaired";
}

/** For a job from matched to paid that has no position to show. */
export function describeStatus(job: Job, nowMs: number): StatusText {
  if (job.confirmationUrl !== null) {
    return {
      headline: "Confirm your payment",
      detail: "Your bank needs a confirmation.",
    };
  }

  if (job.paymentStatus === "pending") {
    return {
      headline: "Confirming payment",
      detail: "There is no need to pay again.",
    };
  }

  if (job.paymentStatus === "refunded") {
    return {
      headline: "Refunded",
      detail: "The full amount was refunded to your card.",
    };
  }

  if (job.price && job.refundedCents > 0) {
    return {
      headline: "Partly refunded",
      detail: `${formatCents(job.refundedCents)} of ${formatCents(job.price.totalCents)} was refunded to your card.`,
    };
  }

  if (job.mechanic && job.isMechanicUnavailable && job.doneAt === null) {
    return {
      headline: formatUnavailableHeadline(job),
      detail: `${job.mechanic.displayName} cannot continue on Rampside. Dispatch settles the work done so far.`,
    };
  }

  // Once the work is done, its outcome leads.
  if (
    job.mechanic &&
    job.doneAt === null &&
    job.pendingChangeRequestId !== null &&
    job.allowedActions.includes("decide_change")
  ) {
    return {
      headline: "Review change",
      detail: `${job.mechanic.displayName} is waiting for your decision.`,
    };
  }

  switch (job.status) {
    case "matched":
      return {
        headline: formatArrivalHeadline(job, nowMs),
        detail: describeTravel(job, nowMs),
      };
    case "en_route":
      return {
        headline: formatArrivalHeadline(job, nowMs),
        detail: joinDetails(
          describeTravel(job, nowMs),
          job.isLocationShared ? "Waiting for GPS" : "Location not shared",
        ),
      };
    case "working":
      return {
        headline: "At the aircraft",
        detail: formatJobEventTime("Work started", job.workingAt, job),
      };
    case "done":
      return {
        headline: formatOutcomeHeadline(job),
        detail: formatJobEventTime(
          isUnrepaired(job) ? "Not repaired. Visit ended" : "Completed",
          job.doneAt,
          job,
        ),
      };
    default:
      return {
        headline: isUnrepaired(job) ? formatOutcomeHeadline(job) : "Paid",
        detail:
          job.price &&
          formatJobEventTime(
            `${formatCents(job.price.totalCents)} ${job.isPaidDirectly ? "paid" : "charged"}`,
            job.paidAt,
            job,
          ),
      };
  }
}
