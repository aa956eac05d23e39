import { isDeepStrictEqual } from "node:util";
import { z } from "zod";
import type { JobRow, JobStatus } from "../../db/schema/jobs.ts";
import { createConflictError } from "../../errors.ts";
import { formatCentsCompact } from "../../utils/format.ts";

/** What a mechanic agrees to by taking the job, and what its price follows from. */
const TERM_FIELDS = [
  "aircraftType",
  "problem",
  "photoKeys",
  "urgency",
  "dueAt",
  "requiredQualifications",
  "mode",
  "budgetCents",
  "rateCents",
  "hoursTenths",
  "calloutCents",
  "partsCents",
] as const;

const STATUS_CHANGES: Record<JobStatus, string> = {
  posted: "it is waiting for a mechanic",
  matched: "a mechanic has taken it",
  en_route: "the mechanic is on the way",
  working: "the mechanic has started work",
  done: "the work is done",
  paid: "it has been paid",
  cancelled: "it was cancelled",
  expired: "it has expired",
};

export const expectedVersionSchema = z
  .int32()
  .min(1)
  .optional()
  .describe(
    "The job's version on screen. The answer is 409 job_changed if its status or terms have changed since",
  );

export function haveTermsChanged(job: JobRow, updatedJob: JobRow): boolean {
  return TERM_FIELDS.some(
    (field) => !isDeepStrictEqual(job[field], updatedJob[field]),
  );
}

function describeTermsChange({ status, budgetCents }: JobRow): string {
  if (status === "paid") {
    return "a refund was made";
  }
  if (status !== "posted") {
    return "the operator approved a change request";
  }

  return budgetCents === null
    ? "the operator edited it, and it is open for quotes"
    : `the operator edited it, and the budget is now ${formatCentsCompact(budgetCents)}`;
}

/** Throws a 409 that says what changed after `expectedVersion`. A new quote or alert count is no change. */
export function assertJobUnchanged(
  job: JobRow,
  expectedVersion: number | undefined,
): void {
  if (expectedVersion === undefined) {
    return;
  }

  const hasStatusChanged = job.statusVersion > expectedVersion;
  if (hasStatusChanged || job.termsVersion > expectedVersion) {
    const change = hasStatusChanged
      ? STATUS_CHANGES[job.status]
      : describeTermsChange(job);
    throw createConflictError(
      "job_changed",
      `This job has changed: ${change}.`,
      `job ${job.id} has statusVersion ${job.statusVersion} and termsVersion ${job.termsVersion}, expectedVersion is ${expectedVersion}`,
    );
  }
}
