import type { Candidate, CandidateState } from "../../../../api/generated";
import type { StatusBadgeProps } from "../../../../components/ui";
import { formatMiles } from "../../../../location/location-age";
import { convertNmToMiles } from "../../../../utils/distance";
import { joinDetails } from "../../../../utils/text";

const STATE_BADGES: Record<CandidateState, StatusBadgeProps> = {
  declined: { label: "Declined", tone: "emphasis" },
  busy: { label: "Busy", tone: "emphasis" },
  quoted: { label: "Quoted", tone: "success" },
  viewed: { label: "Viewed", tone: "info" },
  invited: { label: "Invited", tone: "info" },
  alerted: { label: "Alerted", tone: "info" },
};

const DECLINE_LABELS: Record<
  NonNullable<Candidate["declineReason"]>,
  string | null
> = {
  budget_too_low: "Budget too low",
  too_far: "Too far",
  busy: "Too busy",
  aircraft_type: "Not their aircraft type",
  other: null,
};

export function getCandidateBadge({
  state,
  onDuty,
}: Candidate): StatusBadgeProps {
  if (state !== null) {
    return STATE_BADGES[state];
  }

  return onDuty
    ? { label: "On duty", tone: "success" }
    : { label: "Off duty", tone: "secondary" };
}

/** "KGJT · 89 mi · Outside radius". It adds what the badge does not say. */
export function describeCandidate(candidate: Candidate): string {
  const { state, declineReason, isInvited } = candidate;
  const position = [
    candidate.baseAirportCode,
    formatMiles(convertNmToMiles(candidate.distanceNm)),
  ];
  if (declineReason !== null) {
    return joinDetails(...position, DECLINE_LABELS[declineReason]);
  }

  return joinDetails(
    ...position,
    candidate.isBusy && "On another job",
    state !== null && !candidate.onDuty && "Off duty",
    isInvited && state !== "invited" && "Invited",
    !isInvited && !candidate.isWithinRadius && "Outside radius",
  );
}
