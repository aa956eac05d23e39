import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { Actor } from "../../../actor.ts";
import { findLatestDecision } from "../../../services/audit/mechanic-decisions.ts";
import { lockJobsInProgress } from "../../../services/jobs/jobs-in-progress.ts";
import { updateJob } from "../../../services/jobs/update-job.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { assertDecisionAllowed } from "../../../domain/mechanics/decision-rules.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import { recordDecision } from "./record-decision.ts";
import type { DispatchMechanic } from "../../../views/dispatch/mechanics/schemas.ts";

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

    // Each job shows its mechanic's status, so its participants are told.
    for (const job of await lockJobsInProgress(transaction.db, mechanicId)) {
      await updateJob(transaction, job);
    }
  });

  return getDispatchMechanic(context.db, mechanicId);
}
