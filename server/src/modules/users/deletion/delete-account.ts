import { and, eq } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { jobs, type JobRow } from "../../../db/schema/jobs.ts";
import { retainedCertificates } from "../../../db/schema/mechanics.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { getEffectiveStatus } from "../../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../../errors.ts";
import { deleteSignInCode } from "../../../services/auth/insert-session.ts";
import { hasActiveStatus } from "../../../services/jobs/job-conditions.ts";
import { markJobCancelled } from "../../../services/jobs/mark-job-cancelled.ts";
import { lockMechanicProfile } from "../../../services/mechanics/lock-profile.ts";
import { withdrawOfferedQuotes } from "../../../services/quotes/withdraw-offered-quotes.ts";
import { lockActiveUser } from "../../../services/users/lock-user.ts";
import {
  isCertNumberRetained,
  listDeletionBlockers,
} from "../../../views/users/deletion-preview.ts";
import { erasePersonalData } from "./erase-personal-data.ts";

/** Keeps a posted job from being matched between the check for blockers and its cancellation. */
function lockActiveOperatorJobs(
  db: Database,
  operatorId: string,
): Promise<JobRow[]> {
  return db
    .select()
    .from(jobs)
    .where(and(eq(jobs.operatorId, operatorId), hasActiveStatus))
    .orderBy(jobs.id)
    .for("no key update");
}

export async function deleteAccount(
  context: ServerContext,
  actor: Actor,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;

    // Sign-in locks the code before the user. The opposite order here could deadlock with it.
    await deleteSignInCode(db, actor.id);
    const user = await lockActiveUser(db, actor.id);
    const profile = await lockMechanicProfile(db, actor.id);
    const activeJobs = await lockActiveOperatorJobs(db, actor.id);

    const [blocker] = await listDeletionBlockers(db, actor.id, profile);
    if (blocker) {
      throw createConflictError(blocker.code, blocker.title);
    }

    const postedJobs = activeJobs.filter(
      (job) => getEffectiveStatus(job, now) === "posted",
    );
    for (const job of postedJobs) {
      await markJobCancelled(transaction, job, actor, null);
    }
    await withdrawOfferedQuotes(transaction, actor.id);

    if (profile && isCertNumberRetained(profile)) {
      await db
        .insert(retainedCertificates)
        .values({ certNumber: profile.certNumber })
        .onConflictDoNothing();
    }
    await erasePersonalData(transaction, { ...actor, email: user.email });
  });

  context.emitter.disconnectUser(actor.id);
}
