import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { MechanicProfileRow } from "../../../db/schema/mechanics.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import {
  assertApplicationUnchanged,
  assertDecisionAllowed,
  isDecisionAllowed,
  type StoredDecision,
} from "../../../domain/mechanics/decision-rules.ts";
import {
  getPendingQualifications,
  settlePendingQualifications,
} from "../../../domain/mechanics/qualifications.ts";
import { findLatestDecision } from "../../../services/audit/mechanic-decisions.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import type { DispatchMechanic } from "../../../views/dispatch/mechanics/schemas.ts";
import { recordDecision, type Decision } from "./record-decision.ts";
import type { RejectMechanicInput } from "./schemas.ts";

function isSameRejection(
  decision: StoredDecision | undefined,
  reason: string,
): boolean {
  return (
    (decision?.action === "reject_mechanic" ||
      decision?.action === "reject_qualifications") &&
    decision.reason === reason
  );
}

/** An approved mechanic stays approved, and loses only the pending qualifications. */
function createRejection(
  profile: MechanicProfileRow,
  reason: string,
): Decision {
  return profile.status === "approved"
    ? {
        action: "reject_qualifications",
        changes: settlePendingQualifications(profile, []),
        refusedQualifications: getPendingQualifications(profile),
        reason,
      }
    : {
        action: "reject_mechanic",
        changes: { status: "rejected", rejectReason: reason },
        reason,
      };
}

export async function rejectMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
  { reason, applicationVersion }: RejectMechanicInput,
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    assertApplicationUnchanged(profile, applicationVersion);

    const latestDecision = await findLatestDecision(transaction.db, mechanicId);
    const isRepeatedRequest =
      !isDecisionAllowed("reject", profile) &&
      isSameRejection(latestDecision, reason);
    if (isRepeatedRequest) {
      return;
    }
    assertDecisionAllowed("reject", profile, latestDecision);

    await recordDecision(
      transaction,
      dispatcher,
      profile,
      createRejection(profile, reason),
    );
  });

  return getDispatchMechanic(context.db, mechanicId);
}
