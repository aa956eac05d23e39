import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { formatJobLabel } from "../../../domain/jobs/job-label.ts";
import { assertDecisionAllowed } from "../../../domain/mechanics/decision-rules.ts";
import { SUSPENSION_EFFECTS } from "../../../domain/mechanics/suspension-effect.ts";
import { findLatestDecision } from "../../../services/audit/mechanic-decisions.ts";
import { recordJobEvent } from "../../../services/job-events/record-job-event.ts";
import { lockJobsInProgress } from "../../../services/jobs/jobs-in-progress.ts";
import { notifyOperator } from "../../../services/jobs/notify-participants.ts";
import { updateJob } from "../../../services/jobs/update-job.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { withdrawOfferedQuotes } from "../../../services/quotes/withdraw-offered-quotes.ts";
import { markJobClosed } from "../../../services/replacements/mark-job-closed.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import type { DispatchMechanic } from "../../../views/dispatch/mechanics/schemas.ts";
import { recordDecision } from "./record-decision.ts";

/** The operator is not told the reason for the suspension. */
async function applySuspensionToJob(
  transaction: Transaction,
  dispatcher: Actor,
  job: JobRow,
): Promise<void> {
  const effect = SUSPENSION_EFFECTS[job.status];
  if (effect === "cancelled") {
    return markJobClosed(
      transaction,
      job,
      dispatcher,
      "The mechanic is no longer available.",
      { repost: true },
    );
  }

  await updateJob(transaction, job);
  if (effect === "sent_to_board") {
    await recordJobEvent(transaction, job.id, {
      type: "mechanic_unavailable",
      actorId: dispatcher.id,
    });
    await notifyOperator(transaction, {
      type: "mechanic_unavailable",
      jobId: job.id,
      title: `Mechanic unavailable: ${formatJobLabel(job)}`,
      body: "Your mechanic cannot continue on Rampside. You can look for another now, and dispatch will settle the work done.",
    });
  }
}

export async function suspendMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
  reason: string,
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const profile = await lockExistingProfile(db, mechanicId);
    const isRepeatedRequest = profile.suspendReason === reason;
    if (isRepeatedRequest) {
      return;
    }
    assertDecisionAllowed(
      "suspend",
      profile,
      await findLatestDecision(db, mechanicId),
    );

    await recordDecision(transaction, dispatcher, profile, {
      action: "suspend_mechanic",
      changes: {
        status: "suspended",
        onDuty: false,
        suspendReason: reason,
        suspendedAt: now,
      },
      reason,
    });

    await withdrawOfferedQuotes(transaction, mechanicId);
    for (const job of await lockJobsInProgress(db, mechanicId)) {
      await applySuspensionToJob(transaction, dispatcher, job);
    }
  });

  return getDispatchMechanic(context.db, mechanicId);
}
