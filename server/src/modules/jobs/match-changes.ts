import { LEVEL_TERMS } from "../mechanics/levels.ts";
import type { MechanicProfileRow } from "../mechanics/tables.ts";
import type { JobChanges } from "./writes/update-job.ts";

/** The columns that a match sets, whether the mechanic accepted or was hired. */
export function createMatchChanges(
  profile: MechanicProfileRow,
  now: Date,
): JobChanges {
  return {
    status: "matched",
    matchedAt: now,
    mechanicId: profile.userId,
    mechanicLegalName: profile.legalName,
    mechanicCertNumber: profile.certNumber,
    feePercent: LEVEL_TERMS[profile.level].feePercent,
  };
}
