import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";
import type { Job, JobAction } from "../api/generated";
import {
  isQueued,
  type OutboxEntry,
  type StatusChange,
  type StatusEntry,
} from "./outbox-entry";
import { useOutboxStore } from "./outbox-store";
import { applyPause, applyResume } from "./pause-overlay";

/** How each status change alters `allowedActions`, until the server's answer replaces them. */
const ACTION_CHANGES: Record<
  StatusChange["status"],
  { removed: JobAction[]; added: JobAction[] }
> = {
  en_route: {
    removed: ["mark_en_route", "cancel"],
    added: ["mark_working", "share_location"],
  },
  working: {
    removed: ["mark_working", "share_location"],
    added: ["pause", "mark_done"],
  },
  done: {
    removed: ["pause", "resume", "mark_done"],
    added: ["attach_logbook_photo"],
  },
};

function getChangedFields({ change, createdAt }: StatusEntry): Partial<Job> {
  switch (change.status) {
    case "en_route":
      return { ...change, enRouteAt: createdAt };
    case "working":
      return {
        ...change,
        workingAt: createdAt,
        isLocationShared: false,
        location: null,
      };
    case "done":
      return { ...change, doneAt: createdAt, pause: null };
  }
}

function applyStatusEntry(job: Job, entry: StatusEntry): Job {
  // The server has already applied the change, or the job was closed in the meantime.
  if (!job.allowedActions.includes(`mark_${entry.change.status}`)) {
    return job;
  }

  const { removed, added } = ACTION_CHANGES[entry.change.status];
  const retainedActions = job.allowedActions.filter(
    (action) => !removed.includes(action),
  );

  return {
    ...job,
    ...getChangedFields(entry),
    allowedActions: [...retainedActions, ...added],
  };
}

function applyEntry(job: Job, entry: OutboxEntry): Job {
  switch (entry.type) {
    case "status":
      return applyStatusEntry(job, entry);
    case "pause":
      return applyPause(job, entry);
    case "resume":
      return applyResume(job);
    default:
      return job;
  }
}

function selectQueuedEntries(
  entries: OutboxEntry[],
  jobId: string,
): OutboxEntry[] {
  return entries.filter(
    (entry) =>
      entry.jobId === jobId && entry.type !== "message" && isQueued(entry),
  );
}

/** The job as it will be once its queued status changes and pauses are sent. Returns `job` itself if there are none. */
export function overlayUnsentStatus(job: Job, entries: OutboxEntry[]): Job {
  return selectQueuedEntries(entries, job.id).reduce(applyEntry, job);
}

export interface OverlaidJob {
  job: Job;
  /** True while `job.status` is waiting to be sent. */
  isStatusUnsent: boolean;
}

export function useOverlaidJob(serverJob: Job): OverlaidJob {
  const queuedEntries = useOutboxStore(
    useShallow(({ entries }) => selectQueuedEntries(entries, serverJob.id)),
  );
  const job = useMemo(
    () => overlayUnsentStatus(serverJob, queuedEntries),
    [serverJob, queuedEntries],
  );

  return { job, isStatusUnsent: job.status !== serverJob.status };
}
