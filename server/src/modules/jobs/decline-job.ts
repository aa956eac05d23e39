import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { jobDeclines } from "../../db/schema/declines.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { assertJobUnchanged } from "../../domain/jobs/expected-version.ts";
import { assertEligible } from "../../services/jobs/check-eligibility.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { updateJob } from "../../services/jobs/update-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";
import { markNotificationsRead } from "../../services/notifications/mark-notifications-read.ts";
import { markQuoteWithdrawn } from "../../services/quotes/mark-quote-withdrawn.ts";
import type { DeclineJobInput } from "./schemas.ts";

async function hasDeclined(
  db: Database,
  jobId: string,
  mechanicId: string,
): Promise<boolean> {
  const declineCount = await db.$count(
    jobDeclines,
    and(eq(jobDeclines.jobId, jobId), eq(jobDeclines.mechanicId, mechanicId)),
  );
  return declineCount > 0;
}

export async function declineJob(
  context: ServerContext,
  mechanic: Actor,
  jobId: string,
  { reason, expectedVersion }: DeclineJobInput,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    // The profile's lock serializes this with the same mechanic's Accept.
    await lockMechanicProfile(db, mechanic.id);
    const job = await lockJob(db, jobId);
    const isRepeatedRequest = await hasDeclined(db, jobId, mechanic.id);
    if (isRepeatedRequest) {
      return;
    }

    await assertEligible(db, jobId, mechanic.id);
    assertActionAllowed("decline", job, mechanic, now);
    assertJobUnchanged(job, expectedVersion);

    await db
      .insert(jobDeclines)
      .values({ jobId, mechanicId: mechanic.id, reason });
    await markQuoteWithdrawn(transaction, job, mechanic.id, "withdrew");
    await markNotificationsRead(
      transaction,
      mechanic.id,
      eq(notifications.jobId, jobId),
    );
    await updateJob(transaction, job);
  });
}
