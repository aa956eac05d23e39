import type { Job } from "../../../api/generated";
import { hasArrivalPassed } from "../../../components/job/arrival-time";
import { formatEta } from "../../../location/location-age";
import { formatCents, formatCentsCompact } from "../../../utils/money";
import { formatCount, joinDetails } from "../../../utils/text";
import { formatAirportDateTime, formatTimeAgo } from "../../../utils/time";

interface ProgressText {
  /** What is happening. */
  detail: string;
  /** The figure or action that matters most now. */
  headline: string;
}

function describePostedJob(job: Job, nowMs: number): ProgressText {
  const alerts = job.isAlertPending
    ? "Alerting mechanics"
    : `${formatCount(job.alertedMechanicCount, "mechanic")} alerted`;
  const detail = joinDetails(alerts, formatTimeAgo(job.createdAt, nowMs));

  if (job.budgetCents !== null) {
    return {
      detail,
      headline: `${formatCentsCompact(job.budgetCents)} budget`,
    };
  }

  return {
    detail,
    headline: job.quoteCount
      ? formatCount(job.quoteCount, "quote")
      : "No quotes yet",
  };
}

/** Completes a sentence that starts with the mechanic's name. */
function describeMatch({ etaAt, airport }: Job, nowMs: number): string {
  if (etaAt === null) {
    return "took the job";
  }

  const verb = hasArrivalPassed(etaAt, nowMs) ? "was" : "is";
  return `${verb} due ${formatAirportDateTime(etaAt, airport.timeZone)}`;
}

export function describeProgress(job: Job, nowMs: number): ProgressText {
  if (!job.mechanic || !job.price) {
    return describePostedJob(job, nowMs);
  }

  const name = job.mechanic.displayName;

  if (job.pendingChangeRequestId !== null) {
    return {
      detail: `${name} sent a change request`,
      headline: "Review change",
    };
  }

  switch (job.status) {
    case "matched":
      return {
        detail: `${name} ${describeMatch(job, nowMs)}`,
        headline: "Getting ready",
      };
    case "en_route":
      return {
        detail: `${name} is on the way`,
        headline: job.location
          ? formatEta(job.location, nowMs)
          : `Left ${formatTimeAgo(job.enRouteAt ?? job.createdAt, nowMs)}`,
      };
    case "working":
      return { detail: `${name} is at the aircraft`, headline: "Work started" };
    default:
      return {
        detail: `${name} has finished`,
        headline:
          job.paymentStatus === "pending"
            ? "Confirming payment"
            : `Pay ${formatCents(job.price.totalCents)}`,
      };
  }
}
