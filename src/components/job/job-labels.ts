import type {
  Airport,
  Job,
  JobStatus,
  RepairOutcome,
  Urgency,
} from "../../api/generated";
import type { Tone } from "../../theme";
import { joinDetails, shortenAirportName } from "../../utils/text";
import { formatAirportDateTime } from "../../utils/time";
import type { IconName } from "../ui";

interface Appearance {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const JOB_STATUS_APPEARANCE: Record<JobStatus, Appearance> = {
  posted: { label: "Posted", tone: "emphasis", icon: "radio-outline" },
  matched: { label: "Matched", tone: "info", icon: "person-outline" },
  en_route: { label: "On the way", tone: "accent", icon: "navigate-outline" },
  working: { label: "Working", tone: "accent", icon: "construct-outline" },
  done: { label: "Done", tone: "success", icon: "checkmark" },
  paid: { label: "Paid", tone: "success", icon: "checkmark-done" },
  cancelled: {
    label: "Cancelled",
    tone: "secondary",
    icon: "close-circle-outline",
  },
  expired: { label: "Expired", tone: "secondary", icon: "time-outline" },
};

export const URGENCY_APPEARANCE: Record<Urgency, Appearance> = {
  aog_now: { label: "AOG now", tone: "danger", icon: "alert-circle" },
  today: { label: "Today", tone: "emphasis", icon: "today-outline" },
  scheduled: { label: "Scheduled", tone: "info", icon: "calendar-outline" },
};

export const REPAIR_OUTCOMES: readonly RepairOutcome[] = [
  "repaired",
  "needs_parts",
  "diagnosis_only",
  "could_not_reach",
];

export const REPAIR_OUTCOME_APPEARANCE: Record<RepairOutcome, Appearance> = {
  repaired: { label: "Repaired", tone: "success", icon: "checkmark" },
  needs_parts: { label: "Needs parts", tone: "emphasis", icon: "cube-outline" },
  diagnosis_only: { label: "Diagnosis only", tone: "info", icon: "search" },
  could_not_reach: {
    label: "Could not reach the aircraft",
    tone: "danger",
    icon: "lock-closed-outline",
  },
};

const REFUNDED_APPEARANCE: Appearance = {
  label: "Refunded",
  tone: "info",
  icon: "arrow-undo-outline",
};

/** A refunded job keeps the status "paid", but is shown as refunded. */
export function getJobAppearance(
  job: Pick<Job, "status" | "paymentStatus" | "refundedCents">,
): Appearance {
  if (job.paymentStatus === "refunded") {
    return REFUNDED_APPEARANCE;
  }

  return job.refundedCents > 0
    ? { ...REFUNDED_APPEARANCE, label: "Partial refund" }
    : JOB_STATUS_APPEARANCE[job.status];
}

/** "N412KA · KDEN" */
export function formatJobTitle(
  job: Pick<Job, "tailNumber" | "airport">,
): string {
  return joinDetails(job.tailNumber, job.airport.displayCode);
}

/** "Due Jan 9, 1:34 PM MST", in the airport's time zone. Null with no `timestamp`. */
export function formatJobEventTime(
  label: string,
  timestamp: string | null,
  { airport }: Pick<Job, "airport">,
): string | null {
  return (
    timestamp &&
    `${label} ${formatAirportDateTime(timestamp, airport.timeZone)}`
  );
}

/** "KDEN · Denver Intl" */
export function formatAirportTitle(
  airport: Pick<Airport, "displayCode" | "name">,
): string {
  return joinDetails(airport.displayCode, shortenAirportName(airport.name));
}

/** A job that a dispatcher completed can have no outcome, which says nothing about the aircraft. */
export function formatOutcomeHeadline({
  repairOutcome,
}: Pick<Job, "repairOutcome">): string {
  return repairOutcome === null
    ? "Marked done"
    : REPAIR_OUTCOME_APPEARANCE[repairOutcome].label;
}

/** For a job whose mechanic cannot continue: the next step, if the operator has one. */
export function formatUnavailableHeadline(job: Job): string {
  return job.allowedActions.includes("replace_mechanic")
    ? "Find a replacement"
    : "Mechanic unavailable";
}
