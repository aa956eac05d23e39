import type { ServerContext } from "../../../context.ts";
import type { Database } from "../../../db/database.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { listMechanicDecisions } from "../../../views/audit/list-audit-events.ts";
import type { Actor } from "../../../actor.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import type { MechanicProfileRow } from "../../../db/schema/mechanics.ts";
import {
  assertActionAllowed,
  assertApplicationUnchanged,
  isActionAllowed,
} from "../../../domain/mechanics/decision-rules.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import { recordDecision } from "./record-decision.ts";
import type {
  DispatchMechanic,
  RejectMechanicInput,
} from "../../../views/dispatch/mechanics/schemas.ts";

async function isRepeatedRejection(
  db: Database,
  profile: MechanicProfileRow,
): Promise<boolean> {
  if (isActionAllowed(profile, "reject")) {
    return false;
  }

  const [latestDecision] = await listMechanicDecisions(db, profile.userId);
  return (
    profile.status === "rejected" ||
    latestDecision?.action === "reject_qualifications"
  );
}

/** An approved mechanic stays approved, and loses only the pending qualifications. */
export async function rejectMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
  { reason, applicationVersion }: RejectMechanicInput,
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    assertApplicationUnchanged(profile, applicationVersion);
    if (await isRepeatedRejection(transaction.db, profile)) {
      return;
    }

    assertActionAllowed(profile, "reject");
    if (profile.status === "approved") {
      await recordDecision(transaction, dispatcher, profile, {
        action: "reject_qualifications",
        changes: { declaredQualifications: profile.approvedQualifications },
        reason,
      });
    } else {
      await recordDecision(transaction, dispatcher, profile, {
        action: "reject_mechanic",
        changes: { status: "rejected", rejectReason: reason },
        reason,
      });
    }
  });

  return getDispatchMechanic(context.db, mechanicId);
}
