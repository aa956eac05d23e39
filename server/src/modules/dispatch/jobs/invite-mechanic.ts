import { and, eq } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { jobInvitations } from "../../../db/schema/alerts.ts";
import { jobDeclines } from "../../../db/schema/declines.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { assertActionAllowed } from "../../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../../domain/jobs/expected-version.ts";
import { createInvitationContent } from "../../../domain/notifications/alert-content.ts";
import { createConflictError } from "../../../errors.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import { recordJobEvent } from "../../../services/job-events/record-job-event.ts";
import { checkCandidate } from "../../../services/jobs/check-eligibility.ts";
import { lockJob } from "../../../services/jobs/lock-job.ts";
import { updateJob } from "../../../services/jobs/update-job.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { notifyUsers } from "../../../services/notifications/notify-users.ts";
import { enqueueTasks } from "../../../services/tasks/enqueue-tasks.ts";
import {
  listCandidates,
  type CandidateList,
} from "../../../views/dispatch/jobs/list-candidates.ts";
import type { InviteMechanicInput } from "./schemas.ts";

async function assertCandidate(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<void> {
  if (!(await checkCandidate(db, jobId, mechanicId))) {
    throw createConflictError(
      "mechanic_unavailable",
      "This mechanic cannot take this job",
      `mechanic ${mechanicId} is not a candidate for job ${jobId}`,
    );
  }
}

/** Returns false if the mechanic was already invited. */
async function insertInvitation(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .insert(jobInvitations)
    .values({ jobId, mechanicId })
    .onConflictDoNothing();
  return rowCount === 1;
}

/** Returns false if the mechanic had not declined. */
async function deleteDecline(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(jobDeclines)
    .where(
      and(eq(jobDeclines.jobId, jobId), eq(jobDeclines.mechanicId, mechanicId)),
    );
  return rowCount === 1;
}

async function alertInvitedMechanic(
  transaction: Transaction,
  job: JobRow,
  mechanicId: string,
): Promise<void> {
  await notifyUsers(transaction, [mechanicId], createInvitationContent(job));
  await enqueueTasks(transaction.db, "update_alerted_count", [
    { jobId: job.id },
  ]);
}

export async function inviteMechanic(
  context: ServerContext,
  dispatcher: Actor,
  jobId: string,
  { mechanicId, expectedVersion }: InviteMechanicInput,
): Promise<CandidateList> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    await lockExistingProfile(db, mechanicId);
    const job = await lockJob(db, jobId);
    assertActionAllowed("invite", job, dispatcher, now);
    assertJobUnchanged(job, expectedVersion);
    await assertCandidate(db, jobId, mechanicId);

    const isNewInvitation = await insertInvitation(db, jobId, mechanicId);
    const hadDeclined = await deleteDecline(db, jobId, mechanicId);
    const isRepeatedRequest = !isNewInvitation && !hadDeclined;
    if (isRepeatedRequest) {
      return;
    }

    await updateJob(transaction, job);
    await alertInvitedMechanic(transaction, job, mechanicId);
    await recordJobEvent(transaction, jobId, {
      type: "mechanic_invited",
      actorId: dispatcher.id,
      mechanicId,
    });
    await recordAuditEvent(transaction, {
      dispatcherId: dispatcher.id,
      action: "invite_mechanic",
      jobId,
      mechanicId,
    });
  });

  return listCandidates(context.db, jobId);
}
