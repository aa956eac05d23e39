import { createConflictError } from "../../errors.ts";
import { getPendingQualifications } from "../../views/mechanics/profile-view.ts";
import type {
  MechanicProfileRow,
  MechanicStatus,
  Qualification,
} from "../../db/schema/mechanics.ts";
import type { MechanicAction } from "../../views/dispatch/mechanics/schemas.ts";

const STATUS_CONFLICT_TITLES: Record<MechanicStatus, string> = {
  pending: "This mechanic is still under review",
  approved: "This mechanic is already approved",
  rejected: "This application was rejected",
  suspended: "This mechanic is suspended",
};

export function getMechanicActions(
  status: MechanicStatus,
  pendingQualifications: Qualification[],
): MechanicAction[] {
  switch (status) {
    case "pending":
      return ["approve", "reject"];
    case "approved":
      return pendingQualifications.length > 0
        ? ["approve", "reject", "suspend"]
        : ["suspend"];
    case "rejected":
      return [];
    case "suspended":
      return ["reinstate"];
  }
}

export function isActionAllowed(
  profile: MechanicProfileRow,
  action: MechanicAction,
): boolean {
  return getMechanicActions(
    profile.status,
    getPendingQualifications(profile),
  ).includes(action);
}

/** The 409's code is `mechanic_<status>`. */
export function assertActionAllowed(
  profile: MechanicProfileRow,
  action: MechanicAction,
): void {
  if (!isActionAllowed(profile, action)) {
    throw createConflictError(
      `mechanic_${profile.status}`,
      STATUS_CONFLICT_TITLES[profile.status],
      `cannot ${action} mechanic ${profile.userId} with status ${profile.status}`,
    );
  }
}

export function assertApplicationUnchanged(
  profile: MechanicProfileRow,
  expectedVersion: number | undefined,
): void {
  if (
    expectedVersion !== undefined &&
    expectedVersion !== profile.applicationVersion
  ) {
    throw createConflictError(
      "application_changed",
      "This application changed after you opened it. Review it again.",
      `mechanic ${profile.userId} has applicationVersion ${profile.applicationVersion}, expected ${expectedVersion}`,
    );
  }
}
