import { and, eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import { listParticipantIds } from "./get-participant-ids.ts";

/** The mechanics who were alerted to the job or opened it. */
async function listCandidateIds(
  db: Database,
  jobId: string,
): Promise<string[]> {
  const alertedMechanics = db
    .select({ id: notifications.userId })
    .from(notifications)
    .where(
      and(
        eq(notifications.jobId, jobId),
        eq(notifications.type, "job_alert"),
        hasJobAccess(notifications.userId),
      ),
    );
  const viewingMechanics = db
    .select({ id: jobViewers.mechanicId })
    .from(jobViewers)
    .where(
      and(eq(jobViewers.jobId, jobId), hasJobAccess(jobViewers.mechanicId)),
    );

  const candidates = await alertedMechanics.union(viewingMechanics);
  return candidates.map((candidate) => candidate.id);
}

/**
 * Emits `job:status` to the job's participants after commit. With `includeCandidates`, it also goes to the
 * mechanics whose screens must show the job's new terms, or that it is no longer available.
 */
export async function publishJobChange(
  { db, now, emitAfterCommit }: Transaction,
  job: JobRow,
  { includeCandidates }: { includeCandidates: boolean },
): Promise<void> {
  const participantIds = await listParticipantIds(db, job.id);
  const candidateIds = includeCandidates
    ? await listCandidateIds(db, job.id)
    : [];

  emitAfterCommit([...participantIds, ...candidateIds], "job:status", {
    jobId: job.id,
    status: getEffectiveStatus(job, now),
    version: job.version,
  });
}
