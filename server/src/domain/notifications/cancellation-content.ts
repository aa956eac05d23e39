import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { createExcerpt } from "../../utils/format.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import type { NotificationContent } from "./notification-content.ts";

type JobNotice = NotificationContent & { jobId: string };

function appendReason(sentence: string, reason: string | null): string {
  return reason === null
    ? `${sentence}.`
    : `${sentence}: ${createExcerpt(reason)}`;
}

export function createCancellationNotice(
  job: JobRow,
  actor: Actor,
  reason: string | null,
): JobNotice {
  const sentence =
    actor.role === "dispatcher"
      ? "Rampside dispatch closed this job"
      : `The ${actor.role} cancelled this job`;

  return {
    type: "job_cancelled",
    jobId: job.id,
    sourceUserId: actor.id,
    title: `Cancelled: ${formatJobLabel(job)}`,
    body: appendReason(sentence, reason),
  };
}

/** Distinguishes a replaced job from its replacement, which has the same label and continues. */
export function createOperatorCancellationNotice(
  job: JobRow,
  actor: Actor,
  reason: string | null,
): JobNotice {
  const notice = createCancellationNotice(job, actor, reason);

  return job.nextJobId === null
    ? notice
    : { ...notice, title: `Earlier job closed: ${formatJobLabel(job)}` };
}

export function createReplacementNotice(
  replacement: JobRow,
  actor: Actor,
  reason: string | null,
): JobNotice {
  const sentence =
    actor.role === "mechanic"
      ? "Your mechanic cancelled"
      : "Your mechanic was taken off this job";

  return {
    type: "job_replaced",
    jobId: replacement.id,
    sourceUserId: actor.id,
    title: `Finding another mechanic: ${formatJobLabel(replacement)}`,
    body: appendReason(sentence, reason),
  };
}
