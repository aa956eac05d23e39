import type { ServerContext } from "../../../context.ts";
import type { JobRow } from "../../../db/schema/jobs.ts";
import { runInTransaction, type Transaction } from "../../../db/transaction.ts";
import { formatJobLabel } from "../../../domain/jobs/job-label.ts";
import { UNDER_WAY_STATUSES } from "../../../domain/jobs/lifecycle.ts";
import type { Actor } from "../../../actor.ts";
import { findLatestDecision } from "../../../services/audit/mechanic-decisions.ts";
import { recordJobEvent } from "../../../services/job-events/record-job-event.ts";
import { lockJobsInProgress } from "../../../services/jobs/jobs-in-progress.ts";
import { notifyOperator } from "../../../services/jobs/notify-participants.ts";
import { updateJob } from "../../../services/jobs/update-job.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { assertDecisionAllowed } from "../../../domain/mechanics/decision-rules.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import { recordDecision } from "./record-decision.ts";
import type { DispatchMechanic } from "../../../views/dispatch/mechanics/schemas.ts";

async function applyReinstatementToJob(
  transaction: Transaction,
  dispatcher: Actor,
  job: JobRow,
): Promise<void> {
  await updateJob(transaction, job);
  if (!UNDER_WAY_STATUSES.includes(job.status)) {
    return;
  }

  await recordJobEvent(transaction, job.id, {
    type: "mechanic_reinstated",
    actorId: dispatcher.id,
  });
  await notifyOperator(transaction, {
    type: "mechanic_reinstated",
    jobId: job.id,
    title: `Mechanic available again: ${formatJobLabel(job)}`,
    body:
      job.nextJobId === null
        ? "Your mechanic can continue with this job."
        : "Your first mechanic can continue. If you no longer need the replacement, cancel it.",
    isActionRequired: job.nextJobId !== null,
  });
}

export async function reinstateMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    const isRepeatedRequest = profile.status === "approved";
    if (isRepeatedRequest) {
      return;
    }
    assertDecisionAllowed(
      "reinstate",
      profile,
      await findLatestDecision(transaction.db, mechanicId),
    );

    await recordDecision(transaction, dispatcher, profile, {
      action: "reinstate_mechanic",
      changes: { status: "approved", suspendReason: null, suspendedAt: null },
    });

    for (const job of await lockJobsInProgress(transaction.db, mechanicId)) {
      await applyReinstatementToJob(transaction, dispatcher, job);
    }
  });

  return getDispatchMechanic(context.db, mechanicId);
}
