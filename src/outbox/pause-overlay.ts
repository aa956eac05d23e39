import type { Job } from "../api/generated";
import type { PauseContent } from "./outbox-entry";

export function applyPause(
  job: Job,
  {
    returnAt,
    note,
    trackingNumber,
    createdAt,
  }: PauseContent & { createdAt: string },
): Job {
  if (!job.allowedActions.includes("pause")) {
    return job;
  }

  return {
    ...job,
    pause: {
      pausedAt: job.pause?.pausedAt ?? createdAt,
      returnAt,
      note,
      trackingNumber,
    },
    allowedActions: job.pause
      ? job.allowedActions
      : [...job.allowedActions, "resume"],
  };
}

export function applyResume(job: Job): Job {
  if (!job.allowedActions.includes("resume")) {
    return job;
  }

  return {
    ...job,
    pause: null,
    visitCount: job.visitCount + 1,
    allowedActions: job.allowedActions.filter((action) => action !== "resume"),
  };
}
