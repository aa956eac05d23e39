import { eq, inArray } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { signInCodes } from "../../../db/schema/auth.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import {
  retainedCertificates,
  type MechanicProfileRow,
} from "../../../db/schema/mechanics.ts";
import { users } from "../../../db/schema/users.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { getEffectiveStatus } from "../../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../../errors.ts";
import { lockActiveAccountJobs } from "../../../services/jobs/jobs-in-progress.ts";
import { markJobCancelled } from "../../../services/jobs/mark-job-cancelled.ts";
import { lockMechanicProfile } from "../../../services/mechanics/lock-profile.ts";
import { withdrawOfferedQuotes } from "../../../services/quotes/withdraw-offered-quotes.ts";
import { lockActiveUser } from "../../../services/users/lock-user.ts";
import {
  isCertNumberRetained,
  listDeletionBlockers,
} from "../../../views/users/deletion-preview.ts";
import { erasePersonalData } from "./erase-personal-data.ts";
import { leaveTeam } from "./leave-team.ts";

async function deleteSignInCodes(db: Database, userId: string): Promise<void> {
  const userEmail = db
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));

  await db.delete(signInCodes).where(inArray(signInCodes.email, userEmail));
}

async function assertDeletionAllowed(
  db: Database,
  actor: Actor,
  profile: MechanicProfileRow | undefined,
): Promise<void> {
  const [blocker] = await listDeletionBlockers(db, actor, profile);
  if (blocker) {
    throw createConflictError(blocker.code, blocker.title);
  }
}

async function cancelPostedJobs(
  transaction: Transaction,
  actor: Actor,
  activeJobs: JobRow[],
): Promise<void> {
  for (const job of activeJobs) {
    if (getEffectiveStatus(job, transaction.now) === "posted") {
      await markJobCancelled(transaction, job, actor, null);
    }
  }
}

async function retainSuspendedCertNumber(
  db: Database,
  profile: MechanicProfileRow | undefined,
): Promise<void> {
  if (profile && isCertNumberRetained(profile)) {
    await db
      .insert(retainedCertificates)
      .values({ certNumber: profile.certNumber })
      .onConflictDoNothing();
  }
}

export async function deleteAccount(
  context: ServerContext,
  caller: Actor,
): Promise<void> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;

    // Sign-in locks the code before the user. The opposite order here could deadlock with it.
    await deleteSignInCodes(db, caller.id);
    const { email } = await lockActiveUser(db, caller.id);
    const actor = await leaveTeam(transaction, caller);
    const profile = await lockMechanicProfile(db, actor.id);
    // The lock keeps a posted job from being matched between the check for blockers and its cancellation.
    const activeJobs =
      actor.accountId === null
        ? []
        : await lockActiveAccountJobs(db, actor.accountId);
    await assertDeletionAllowed(db, actor, profile);

    await cancelPostedJobs(transaction, actor, activeJobs);
    await withdrawOfferedQuotes(transaction, actor.id);
    await retainSuspendedCertNumber(db, profile);
    await erasePersonalData(transaction, { ...actor, email });
  });

  context.emitter.disconnectUser(caller.id);
}
