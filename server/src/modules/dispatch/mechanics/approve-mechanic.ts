import type { ServerContext } from "../../../context.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import { createFieldError } from "../../../errors.ts";
import type { Actor } from "../../../actor.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import type {
  MechanicProfileRow,
  Qualification,
} from "../../../db/schema/mechanics.ts";
import {
  assertActionAllowed,
  assertApplicationUnchanged,
  isActionAllowed,
} from "../../../domain/mechanics/decision-rules.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import { recordDecision } from "./record-decision.ts";
import type {
  ApproveMechanicInput,
  DispatchMechanic,
} from "../../../views/dispatch/mechanics/schemas.ts";

/** The declared qualifications that were approved earlier or are in `selection`. */
function getQualificationsAfterApproval(
  profile: MechanicProfileRow,
  selection: Qualification[] = profile.declaredQualifications,
): Qualification[] {
  const qualifications = profile.declaredQualifications.filter(
    (qualification) =>
      profile.approvedQualifications.includes(qualification) ||
      selection.includes(qualification),
  );
  if (
    profile.status === "approved" &&
    qualifications.length === profile.approvedQualifications.length
  ) {
    throw createFieldError(
      "qualifications",
      "Pick a qualification to approve, or reject the request",
    );
  }

  return qualifications;
}

export async function approveMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
  input: ApproveMechanicInput = {},
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    assertApplicationUnchanged(profile, input.applicationVersion);

    const isRepeatedRequest =
      profile.status === "approved" && !isActionAllowed(profile, "approve");
    if (isRepeatedRequest) {
      return;
    }

    assertActionAllowed(profile, "approve");
    const qualifications = getQualificationsAfterApproval(
      profile,
      input.qualifications,
    );
    await recordDecision(transaction, dispatcher, profile, {
      action:
        profile.status === "approved"
          ? "approve_qualifications"
          : "approve_mechanic",
      changes: {
        status: "approved",
        declaredQualifications: qualifications,
        approvedQualifications: qualifications,
      },
    });
  });

  return getDispatchMechanic(context.db, mechanicId);
}
