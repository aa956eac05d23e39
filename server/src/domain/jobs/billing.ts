import type { JobRow } from "../../db/schema/jobs.ts";
import { addMilliseconds, HOUR_MS } from "../../utils/time.ts";
import type { JobState } from "./job-state.ts";

// Each of these counts from the job's `billedAt`.
export const REMIND_AFTER_MS = 24 * HOUR_MS;
export const CHARGE_AFTER_MS = 48 * HOUR_MS;
export const OVERDUE_AFTER_MS = 72 * HOUR_MS;

export const AUTOMATIC_CHARGE_STATUSES = [
  "scheduled",
  "held_by_change",
  "held_by_report",
  "declined",
] as const;

export interface AutomaticCharge {
  status: (typeof AUTOMATIC_CHARGE_STATUSES)[number];
  dueAt: Date;
}

/** The columns that restart the payment deadlines, for Done and for a change that is approved after it. */
export function restartBilling(
  now: Date,
): Pick<JobRow, "billedAt" | "paymentRemindedAt" | "chargeDeclinedAt"> {
  return { billedAt: now, paymentRemindedAt: null, chargeDeclinedAt: null };
}

export function hasCardOnFile(job: JobRow): boolean {
  return job.isBackedByCard && !job.isPaidDirectly;
}

function getChargeStatus(job: JobState): AutomaticCharge["status"] {
  if (job.chargeDeclinedAt !== null) {
    return "declined";
  }
  if (job.pendingChangeRequestId !== null) {
    return "held_by_change";
  }

  return job.isDisputed ? "held_by_report" : "scheduled";
}

/** Null unless the job is done, has a card on file and has no payment under way. */
export function findAutomaticCharge(job: JobState): AutomaticCharge | null {
  const isUnpaid = job.status === "done" && job.paymentStatus === null;
  if (!isUnpaid || !hasCardOnFile(job) || job.billedAt === null) {
    return null;
  }

  return {
    status: getChargeStatus(job),
    dueAt: addMilliseconds(job.billedAt, CHARGE_AFTER_MS),
  };
}

/**
 * The columns for a change that ends unapproved. If the automatic charge would follow with less than
 * the usual notice, they move the deadlines so that the notice is due at `now`.
 */
export function postponeAutomaticCharge(
  job: JobState,
  now: Date,
): Partial<JobRow> {
  const charge = findAutomaticCharge(job);
  const earliestDueAt = addMilliseconds(now, CHARGE_AFTER_MS - REMIND_AFTER_MS);

  return charge?.status === "held_by_change" && charge.dueAt < earliestDueAt
    ? restartBilling(addMilliseconds(now, -REMIND_AFTER_MS))
    : {};
}

/** What the operator is told when the work is done. */
export function describePaymentStep(job: JobRow): string {
  if (job.isPaidDirectly) {
    return "Read the work summary and pay your mechanic directly.";
  }

  return job.isBackedByCard
    ? `Read the work summary. Your card on file is charged in ${CHARGE_AFTER_MS / HOUR_MS} hours unless you pay or report a problem first.`
    : "Read the work summary and pay.";
}
