import type { RepairOutcome } from "../../db/schema/jobs.ts";

export const REPAIR_OUTCOME_LABELS: Record<RepairOutcome, string> = {
  repaired: "Repaired",
  needs_parts: "Needs parts",
  diagnosis_only: "Diagnosis only",
  could_not_reach: "Could not reach the aircraft",
};

export function isUnrepaired(
  outcome: RepairOutcome | null,
): outcome is Exclude<RepairOutcome, "repaired"> {
  return outcome !== null && outcome !== "repaired";
}
