import type { JobRow, JobStatus } from "../../db/schema/jobs.ts";
import type { UserRole } from "../../db/schema/users.ts";
import type { JobState } from "./job-state.ts";
import { isTransitionAllowed } from "./lifecycle.ts";

/** The `code` and `title` of a 409. */
export interface Refusal {
  code: string;
  title: string;
}

export interface ActionAttempt {
  job: JobState;
  /** The effective status at `now`. */
  status: JobStatus;
  role: UserRole | null;
  now: Date;
}

/** Returns why the attempt is refused, or null. */
export type ActionCheck = (attempt: ActionAttempt) => Refusal | null;

const STATUS_CONFLICT_TITLES: Record<JobStatus, string> = {
  posted: "This job has no mechanic yet",
  matched: "The mechanic is not on the way yet",
  en_route: "Not possible while the mechanic is on the way",
  working: "Not possible while the work is in progress",
  done: "This job is already done",
  paid: "This job is already paid",
  cancelled: "This job was cancelled",
  expired: "This job has expired",
};

export function getStatusRefusal(status: JobStatus): Refusal {
  return { code: `job_${status}`, title: STATUS_CONFLICT_TITLES[status] };
}

/** Without `refusal`, the job's status is the reason. */
export function requireCondition(
  isMet: (attempt: ActionAttempt) => boolean,
  refusal?: Refusal,
): ActionCheck {
  return (attempt) =>
    isMet(attempt) ? null : (refusal ?? getStatusRefusal(attempt.status));
}

export function requireStatus(
  statuses: JobStatus[],
  refusal?: Refusal,
): ActionCheck {
  return requireCondition(({ status }) => statuses.includes(status), refusal);
}

export function requireTransition(to: JobStatus): ActionCheck {
  return requireCondition(({ status, role }) =>
    isTransitionAllowed(status, to, role),
  );
}

export const requireMechanic = requireCondition(
  ({ job }) => job.mechanicId !== null,
);

export function requireMode(mode: JobRow["mode"], title: string): ActionCheck {
  return requireCondition(({ job }) => job.mode === mode, {
    code: "wrong_hiring_mode",
    title,
  });
}

export function requireNoPayment(title: string): ActionCheck {
  return requireCondition(({ job }) => job.paymentStatus === null, {
    code: "payment_pending",
    title,
  });
}

export function requireNoPendingChange(title: string): ActionCheck {
  return requireCondition(({ job }) => job.pendingChangeRequestId === null, {
    code: "change_request_pending",
    title,
  });
}

/** Says whether the job was taken, was cancelled or has expired. */
export function requirePosted({
  job,
  status,
}: Pick<ActionAttempt, "job" | "status">): Refusal | null {
  if (job.mechanicId !== null && status !== "cancelled") {
    return { code: "job_already_taken", title: "Job already taken" };
  }

  return status === "posted" ? null : getStatusRefusal(status);
}
