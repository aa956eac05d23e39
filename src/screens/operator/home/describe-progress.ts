import type { Job } from "../../../api/generated";
import { formatArrivalHeadline } from "../../../components/job/arrival-time";
import {
  formatOutcomeHeadline,
  formatUnavailableHeadline,
} from "../../../components/job/job-labels";
import { formatReturnTime } from "../../../components/job/return-time";
import { formatCents, formatCentsCompact } from "../../../utils/money";
import { formatCount, joinDetails } from "../../../utils/text";
import { formatTimeAgo } from "../../../utils/time";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";

interface ProgressText {
  /** What is happening. */
  detail: string;
  /** The figure or action that matters most now. */
  headline: string;
}

function describePostedJob(job: Job, nowMs: number): ProgressText {
  const alerts = job.isAlertPending
    ? "Alerting mechanics"
    : `${job.alertedMechanicCount} alerted`;
  const detail = joinDetails(
    job.budgetCents !== null && `${formatCentsCompact(job.budgetCents)} budget`,
    alerts,
    formatTimeAgo(job.createdAt, nowMs),
  );

  if (job.previousJobId && !job.quoteCount) {
    return { detail, headline: "Finding another mechanic" };
  }

  if (job.budgetCents !== null) {
    return { detail, headline: "Finding a mechanic" };
  }

  return {
    detail,
    headline: job.quoteCount
      ? formatCount(job.quoteCount, "quote")
      : "Waiting for quotes",
  };
}

function formatAmountDue(job: Job, totalCents: number): string {
  const total = formatCents(totalCents);
  return isActionRestricted(job, "pay")
    ? `${total} due`
    : `Pay ${total}${job.isPaidDirectly ? " directly" : ""}`;
}

export function describeProgress(job: Job, nowMs: number): ProgressText {
  if (!job.mechanic || !job.price) {
    return describePostedJob(job, nowMs);
  }

  const name = job.mechanic.displayName;

  if (job.isMechanicUnavailable && job.doneAt === null) {
    return {
      detail: `${name} cannot continue`,
      headline: formatUnavailableHeadline(job),
    };
  }

  if (job.pendingChangeRequestId !== null) {
    return {
      detail: `${name} sent a change request`,
      headline: isActionRestricted(job, "decide_change")
        ? "Waiting for a manager"
        : "Review change",
    };
  }

  if (job.pause) {
    return {
      detail: "Waiting for parts",
      headline: formatReturnTime(job.pause, job.airport, nowMs),
    };
  }

  switch (job.status) {
    case "matched":
      return {
        detail: `${name} took the job`,
        headline: formatArrivalHeadline(job, nowMs),
      };
    case "en_route":
      return {
        detail: `${name} is on the way`,
        headline: formatArrivalHeadline(job, nowMs),
      };
    case "working":
      return { detail: `${name} started work`, headline: "At the aircraft" };
    default:
      return {
        detail: joinDetails(formatOutcomeHeadline(job), name),
        headline:
          job.paymentStatus === "pending" && job.confirmationUrl === null
            ? "Confirming payment"
            : formatAmountDue(job, job.price.totalCents),
      };
  }
}
