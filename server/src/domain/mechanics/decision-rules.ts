import { z } from "zod";
import type { AuditAction, AuditEventRow } from "../../db/schema/audit.ts";
import type {
  MechanicProfileRow,
  MechanicStatus,
  Qualification,
} from "../../db/schema/mechanics.ts";
import { createConflictError } from "../../errors.ts";
import { getPendingQualifications } from "./qualifications.ts";

export const mechanicActionSchema = z
  .enum(["approve", "reject", "suspend", "reinstate"])
  .meta({
    id: "MechanicAction",
    description:
      "On an approved mechanic, approve and reject decide pendingQualifications",
  });

export type MechanicAction = z.output<typeof mechanicActionSchema>;

/** The audit event of a dispatcher's decision on a mechanic. */
export type StoredDecision = AuditEventRow & { dispatcherName: string };

export const DECISION_ACTIONS = [
  "approve_mechanic",
  "reject_mechanic",
  "suspend_mechanic",
  "reinstate_mechanic",
  "approve_qualifications",
  "reject_qualifications",
] as const satisfies AuditAction[];

export type DecisionAction = (typeof DECISION_ACTIONS)[number];

const DECISION_PHRASES: Partial<Record<AuditAction, string>> = {
  approve_mechanic: "approved this application",
  reject_mechanic: "rejected this application",
  suspend_mechanic: "suspended this mechanic",
  reinstate_mechanic: "reinstated this mechanic",
  approve_qualifications: "decided these qualifications",
  reject_qualifications: "rejected these qualifications",
};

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

export function isDecisionAllowed(
  action: MechanicAction,
  profile: MechanicProfileRow,
): boolean {
  return getMechanicActions(
    profile.status,
    getPendingQualifications(profile),
  ).includes(action);
}

/** A pending mechanic's latest decision, if any, was on an earlier application. */
function describeConflict(
  status: MechanicStatus,
  latestDecision: StoredDecision | undefined,
): string {
  return latestDecision && status !== "pending"
    ? `${latestDecision.dispatcherName} already ${DECISION_PHRASES[latestDecision.action]}, so your decision was not saved.`
    : STATUS_CONFLICT_TITLES[status];
}

/** The 409's code is `mechanic_<status>`, and its title names who decided first. */
export function assertDecisionAllowed(
  action: MechanicAction,
  profile: MechanicProfileRow,
  latestDecision: StoredDecision | undefined,
): void {
  if (!isDecisionAllowed(action, profile)) {
    throw createConflictError(
      `mechanic_${profile.status}`,
      describeConflict(profile.status, latestDecision),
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
