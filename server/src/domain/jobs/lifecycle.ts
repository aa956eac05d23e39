import type { JobRow, JobStatus } from "../../db/schema/jobs.ts";
import type { UserRole } from "../../db/schema/users.ts";
import { DAY_MS } from "../../utils/time.ts";

export const POSTED_JOB_LIFETIME_MS = DAY_MS;

/** The statuses in which a mechanic is assigned and the job is not yet paid. */
export const IN_PROGRESS_STATUSES: JobStatus[] = [
  "matched",
  "en_route",
  "working",
  "done",
];

/** A mechanic is assigned and has not reached the aircraft. */
export const BEFORE_ARRIVAL_STATUSES: JobStatus[] = ["matched", "en_route"];

/** The mechanic has set off and not finished, so neither party can cancel. */
export const UNDER_WAY_STATUSES: JobStatus[] = ["en_route", "working"];

/** The statuses that are not final. The partial indexes on active jobs list the same values. */
export const ACTIVE_STATUSES: JobStatus[] = ["posted", ...IN_PROGRESS_STATUSES];

type TransitionActor = UserRole | "system";

interface Transition {
  from: JobStatus;
  to: JobStatus;
  actors: TransitionActor[];
}

const TRANSITIONS: Transition[] = [
  { from: "posted", to: "matched", actors: ["mechanic", "operator"] },
  { from: "matched", to: "en_route", actors: ["mechanic"] },
  { from: "en_route", to: "working", actors: ["mechanic"] },
  { from: "working", to: "done", actors: ["mechanic", "dispatcher"] },
  { from: "done", to: "paid", actors: ["operator", "mechanic", "dispatcher"] },

  { from: "posted", to: "expired", actors: ["system"] },
  { from: "posted", to: "cancelled", actors: ["operator", "dispatcher"] },
  {
    from: "matched",
    to: "cancelled",
    actors: ["operator", "mechanic", "dispatcher"],
  },
  { from: "en_route", to: "cancelled", actors: ["dispatcher"] },
  { from: "working", to: "cancelled", actors: ["dispatcher"] },
  { from: "done", to: "cancelled", actors: ["dispatcher"] },
];

/** A posted job is expired from `expiresAt` on, whether or not the expiry task has run. */
export function getEffectiveStatus(
  job: Pick<JobRow, "status" | "expiresAt">,
  now: Date,
): JobStatus {
  return job.status === "posted" && job.expiresAt <= now
    ? "expired"
    : job.status;
}

export function isTransitionAllowed(
  from: JobStatus,
  to: JobStatus,
  actor: TransitionActor | null,
): boolean {
  return TRANSITIONS.some(
    (transition) =>
      transition.from === from &&
      transition.to === to &&
      actor !== null &&
      transition.actors.includes(actor),
  );
}
