import type { Job } from "../../../api/generated";
import {
  formatJobEventTime,
  formatOutcomeHeadline,
} from "../../../components/job/job-labels";
import { hasReturnPassed } from "../../../components/job/return-time";
import {
  formatDriveTime,
  formatMiles,
  isLocationStale,
} from "../../../location/location-age";
import { formatCents } from "../../../utils/money";
import { shortenAirportName } from "../../../utils/text";
import { describeDrive } from "../common/travel-labels";

function describeRemainingTravel(
  { location, travelFromBase, airport }: Job,
  nowMs: number,
): string {
  if (location && !isLocationStale(location, nowMs)) {
    return `${formatMiles(location.distanceMiles)}, ${formatDriveTime(location.etaMinutes)}`;
  }

  return travelFromBase
    ? describeDrive(travelFromBase)
    : shortenAirportName(airport.name);
}

/** Undefined for a status that has no status card, such as cancelled. */
export function describeStatus(
  job: Job,
  nowMs: number,
): { title: string; subtitle: string } | undefined {
  const { displayCode } = job.airport;

  function describeTime(label: string, timestamp: string | null): string {
    return (
      formatJobEventTime(label, timestamp, job) ??
      describeRemainingTravel(job, nowMs)
    );
  }

  if (job.pause) {
    return {
      title: "Waiting for parts",
      subtitle: describeTime(
        hasReturnPassed(job.pause, nowMs) ? "Was due back" : "Back",
        job.pause.returnAt,
      ),
    };
  }

  switch (job.status) {
    case "matched":
      return {
        title: `Head to ${displayCode}`,
        subtitle: describeRemainingTravel(job, nowMs),
      };
    case "en_route":
      return {
        title: `On the way to ${displayCode}`,
        subtitle: describeRemainingTravel(job, nowMs),
      };
    case "working":
      return {
        title: `Working at ${displayCode}`,
        subtitle: describeTime("Since", job.workingAt),
      };
    case "done":
      return {
        title: formatOutcomeHeadline(job),
        subtitle: describeTime("Done", job.doneAt),
      };
    case "paid":
      return {
        title:
          job.earnings && job.earnings.earnedCents > 0
            ? `You earned ${formatCents(job.earnings.earnedCents)}`
            : "Job closed",
        subtitle:
          job.refundedCents > 0
            ? `The operator was refunded ${formatCents(job.refundedCents)}`
            : describeTime("Operator paid", job.paidAt),
      };
    default:
      return undefined;
  }
}

export function describeUnpaidJob(job: Job): string {
  if (job.pendingChangeRequestId !== null) {
    return "The operator decides on the change request, then pays.";
  }

  if (job.isPaidDirectly) {
    return "The operator pays you directly. Confirm it here once you have the money.";
  }

  if (job.automaticCharge?.status === "declined") {
    return "The operator's card on file was declined. We asked them to pay another way, and dispatch can see it.";
  }

  return job.hasCardOnFile
    ? "Card on file. It is charged 48 hours after Done, unless a change or a problem is open."
    : "Waiting for the operator to pay.";
}
