import { z } from "zod";

export const candidateStateSchema = z
  .enum(["declined", "busy", "quoted", "viewed", "invited", "alerted"])
  .meta({
    id: "CandidateState",
    description: "The first that applies, in this order",
  });

export const unreachedReasonSchema = z
  .enum(["off_duty", "declined", "outside_radius", "no_candidates"])
  .meta({ id: "UnreachedReason" });

export type CandidateState = z.output<typeof candidateStateSchema>;
export type UnreachedReason = z.output<typeof unreachedReasonSchema>;

interface CandidateFacts {
  hasDeclined: boolean;
  isBusy: boolean;
  hasQuoted: boolean;
  hasViewed: boolean;
  isInvited: boolean;
  isAlerted: boolean;
  isWithinRadius: boolean;
}

export function getCandidateState(
  facts: CandidateFacts,
): CandidateState | null {
  const conditions: Record<CandidateState, boolean> = {
    declined: facts.hasDeclined,
    busy: facts.isBusy,
    quoted: facts.hasQuoted,
    viewed: facts.hasViewed,
    invited: facts.isInvited,
    alerted: facts.isAlerted,
  };

  return (
    candidateStateSchema.options.find((state) => conditions[state]) ?? null
  );
}

/** False when the mechanic has been told of the job and can already take it. */
export function canInviteCandidate(facts: CandidateFacts): boolean {
  const hasAccess =
    facts.isInvited || (facts.isAlerted && facts.isWithinRadius);
  return facts.hasDeclined || !hasAccess;
}

/** Why an alert round reaches none of `candidates`. */
export function getUnreachedReason(
  candidates: {
    state: CandidateState | null;
    isInvited: boolean;
    isWithinRadius: boolean;
  }[],
): UnreachedReason {
  const inRange = candidates.filter(
    (candidate) => candidate.isWithinRadius || candidate.isInvited,
  );
  if (inRange.length === 0) {
    return candidates.length === 0 ? "no_candidates" : "outside_radius";
  }

  return inRange.every(({ state }) => state === "declined")
    ? "declined"
    : "off_duty";
}
