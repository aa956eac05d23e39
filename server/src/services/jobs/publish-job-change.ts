import { and, eq } from "drizzle-orm";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { jobViewers } from "../../db/schema/alerts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { notifications } from "../../db/schema/notifications.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { hasJobAccess } from "../mechanic-access/has-job-access.ts";
import { listParticipantIds } from "./get-participant-ids.ts";

/** The mechanics who were alerted to the job or opened it. */
const candidatesQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) => {
    const alertedMechanics = db
      .select({ id: notifications.userId })
      .from(notifications)
      .where(
        and(
          eq(notifications.jobId, placeholder("jobId")),
          eq(notifications.type, "job_alert").inlineParams(),
          hasJobAccess(notifications.userId),
        ),
      );
    const viewingMechanics = db
      .select({ id: jobViewers.mechanicId })
      .from(jobViewers)
      .where(
        and(
          eq(jobViewers.jobId, placeholder("jobId")),
          hasJobAccess(jobViewers.mechanicId),
        ),
      );

    return alertedMechanics
      .union(viewingMechanics)
      .prepare("list_job_candidates");
  },
);

/**
 * Emits `job:status` to the job's participants after commit. With `includeCandidates`, it also goes to the
 * mechanics whose screens must show the job's new terms, or that it is no longer available.
 */
export async function publishJobChange(
  { db, now, emitAfterCommit }: Transaction,
  job: Pick<JobRow, "id" | "status" | "expiresAt" | "version">,
  { includeCandidates }: { includeCandidates: boolean },
): Promise<void> {
  const participantIds = await listParticipantIds(db, job.id);
  const candidates = includeCandidates
    ? await candidatesQuery(db).execute({ jobId: job.id })
    : [];
  const candidateIds = candidates.map((candidate) => candidate.id);

  emitAfterCommit([...participantIds, ...candidateIds], "job:status", {
    jobId: job.id,
    status: getEffectiveStatus(job, now),
    version: job.version,
  });
}
