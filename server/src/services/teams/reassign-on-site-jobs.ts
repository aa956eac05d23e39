import { and, eq, sql } from "drizzle-orm";
import { jobs } from "../../db/schema/jobs.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getPrimaryMember } from "../accounts/account-members.ts";
import { recordJobEvent } from "../job-events/record-job-event.ts";
import { hasActiveStatus } from "../jobs/job-conditions.ts";
import { updateJob } from "../jobs/update-job.ts";

/** The primary manager replaces `userId` as the person at the aircraft, so no job shows that user's number. */
export async function reassignOnSiteJobs(
  transaction: Transaction,
  accountId: string,
  userId: string,
): Promise<void> {
  const { db } = transaction;
  const manager = await getPrimaryMember(db, accountId);
  const changes = { onSiteUserId: manager.id, contactPhone: null };
  const isOnSite = and(
    eq(jobs.operatorId, accountId),
    eq(jobs.onSiteUserId, userId),
  );

  const activeJobs = await db
    .select()
    .from(jobs)
    .where(and(isOnSite, hasActiveStatus))
    .orderBy(jobs.id)
    .for("no key update");
  for (const job of activeJobs) {
    await updateJob(transaction, job, changes);
    await recordJobEvent(transaction, job.id, {
      type: "contact_changed",
      actorId: null,
    });
  }

  // The remaining jobs have ended, so no `job:status` is emitted.
  await db
    .update(jobs)
    .set({ ...changes, version: sql`${jobs.version} + 1` })
    .where(isOnSite);
}
