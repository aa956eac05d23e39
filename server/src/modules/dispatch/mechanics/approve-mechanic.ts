import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type {
  MechanicProfileRow,
  Qualification,
} from "../../../db/schema/mechanics.ts";
import { runInTransaction } from "../../../db/transaction.ts";
import {
  assertApplicationUnchanged,
  assertDecisionAllowed,
  isDecisionAllowed,
  type StoredDecision,
} from "../../../domain/mechanics/decision-rules.ts";
import { isExpired } from "../../../domain/mechanics/document-expiry.ts";
import {
  formatQualifications,
  getPendingQualifications,
  settlePendingQualifications,
} from "../../../domain/mechanics/qualifications.ts";
import { createFieldError } from "../../../errors.ts";
import { findLatestDecision } from "../../../services/audit/mechanic-decisions.ts";
import { lockExistingProfile } from "../../../services/mechanics/lock-profile.ts";
import { getDispatchMechanic } from "../../../views/dispatch/mechanics/get-dispatch-mechanic.ts";
import type { DispatchMechanic } from "../../../views/dispatch/mechanics/schemas.ts";
import { recordDecision, type Decision } from "./record-decision.ts";
import type { ApproveMechanicInput } from "./schemas.ts";

/** An undefined `selection` approves every pending qualification. */
function isSelected(
  qualification: Qualification,
  selection: Qualification[] | undefined,
): boolean {
  return selection === undefined || selection.includes(qualification);
}

function isSameApproval(
  decision: StoredDecision | undefined,
  selection: Qualification[] | undefined,
): boolean {
  return (
    (decision?.action === "approve_mechanic" ||
      decision?.action === "approve_qualifications") &&
    decision.approvedQualifications.every((item) =>
      isSelected(item, selection),
    ) &&
    !decision.refusedQualifications.some((item) => isSelected(item, selection))
  );
}

function assertDocumentsCurrent(
  profile: MechanicProfileRow,
  approved: Qualification[],
  now: Date,
): void {
  const expiredDocument = profile.pendingDocuments.find(
    (document) =>
      approved.includes(document.qualification) && isExpired(document, now),
  );
  if (expiredDocument) {
    throw createFieldError(
      "qualifications",
      `${formatQualifications([expiredDocument.qualification])} has expired since it was sent, so it cannot be approved`,
    );
  }
}

/** The pending qualifications outside `selection` are refused. */
function createApproval(
  profile: MechanicProfileRow,
  selection: Qualification[] | undefined,
  now: Date,
): Decision {
  const pending = getPendingQualifications(profile);
  const approved = pending.filter((item) => isSelected(item, selection));
  const refused = pending.filter((item) => !isSelected(item, selection));
  if (profile.status === "approved" && approved.length === 0) {
    throw createFieldError(
      "qualifications",
      "Pick a qualification to approve, or reject the request",
    );
  }
  assertDocumentsCurrent(profile, approved, now);

  return {
    action:
      profile.status === "approved"
        ? "approve_qualifications"
        : "approve_mechanic",
    changes: {
      status: "approved",
      ...settlePendingQualifications(profile, approved),
      areDocumentsRequested: false,
    },
    approvedQualifications: approved,
    refusedQualifications: refused,
  };
}

export async function approveMechanic(
  context: ServerContext,
  dispatcher: Actor,
  mechanicId: string,
  { applicationVersion, qualifications }: ApproveMechanicInput = {},
): Promise<DispatchMechanic> {
  await runInTransaction(context, async (transaction) => {
    const profile = await lockExistingProfile(transaction.db, mechanicId);
    assertApplicationUnchanged(profile, applicationVersion);

    const latestDecision = await findLatestDecision(transaction.db, mechanicId);
    const isRepeatedRequest =
      !isDecisionAllowed("approve", profile) &&
      isSameApproval(latestDecision, qualifications);
    if (isRepeatedRequest) {
      return;
    }
    assertDecisionAllowed("approve", profile, latestDecision);

    await recordDecision(
      transaction,
      dispatcher,
      profile,
      createApproval(profile, qualifications, transaction.now),
    );
  });

  return getDispatchMechanic(context.db, mechanicId);
}
