import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../db/schema/change-requests.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { createConflictError, createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { lockJob } from "../jobs/lock-job.ts";

/** Checks no access. */
export async function getChangeRequestRow(
  db: Database,
  changeRequestId: string,
): Promise<ChangeRequestRow> {
  const [row] = await db
    .select()
    .from(changeRequests)
    .where(eq(changeRequests.id, changeRequestId));
  if (!row) {
    throw createNotFoundError("Change request");
  }

  return row;
}

/** Locks the request's job. Throws 404 unless `actor` is one of its participants. */
export async function lockChangeRequest(
  db: Database,
  changeRequestId: string,
  actor: Actor,
): Promise<{ change: ChangeRequestRow; job: JobState }> {
  const { jobId } = await getChangeRequestRow(db, changeRequestId);
  const job = await lockJob(db, jobId);
  if (!isJobParticipant(job, actor)) {
    throw createNotFoundError("Change request");
  }

  // The status can change until the job is locked, so the request is read again.
  return { change: await getChangeRequestRow(db, changeRequestId), job };
}

export function assertChangePending({ id, status }: ChangeRequestRow): void {
  if (status !== "pending") {
    throw createConflictError(
      `change_request_${status}`,
      status === "lapsed"
        ? "This change request lapsed when the job was closed"
        : `This change request was already ${status}`,
      `change request ${id} has status ${status}, expected pending`,
    );
  }
}
