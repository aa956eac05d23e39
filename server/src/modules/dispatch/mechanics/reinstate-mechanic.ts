import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { lockJobsInProgress } from "../../jobs/jobs-in-progress.ts";
import { updateJob } from "../../jobs/writes/update-job.ts";
import { lockExistingProfile } from "../../mechanics/queries.ts";
import { assertActionAllowed } from "./allowed-actions.ts";
import { getDispatchMechanic } from "./get-dispatch-mechanic.ts";
import { recordDecision } from "./record-decision.ts";
import type { DispatchMechanic } from "./schemas.ts";

export async function reinstateMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    if (profile.status === "approved") {
      return;
    }

    assertActionAllowed(profile, "reinstate");
    await recordDecision(transaction, dispatcher, profile, {
      action: "reinstate_mechanic",
      changes: { status: "approved", suspendReason: null, suspendedAt: null },
    });

    for (const job of await lockJobsInProgress(transaction.db, mechanicId)) {
      await updateJob(transaction, job);
    }
  });

  return getDispatchMechanic(context.db, mechanicId);
}
