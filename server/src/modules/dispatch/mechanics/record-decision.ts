import type { Transaction } from "../../../db/transaction.ts";
import type { DecisionAction } from "../../../domain/mechanics/decision-rules.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import type { Actor } from "../../../actor.ts";
import type {
  MechanicProfileRow,
  Qualification,
} from "../../../db/schema/mechanics.ts";
import {
  updateProfile,
  type ProfileChanges,
} from "../../../services/mechanics/update-profile.ts";
import { notifyUsers } from "../../../services/notifications/notify-users.ts";

const NOTIFICATION_TEXTS: Record<
  DecisionAction,
  { title: string; body: string }
> = {
  approve_mechanic: {
    title: "You are verified",
    body: "Go on duty to be alerted to jobs near your base.",
  },
  reject_mechanic: {
    title: "Application not approved",
    body: "You can correct your application and send it again.",
  },
  suspend_mechanic: {
    title: "Account suspended",
    body: "You cannot take jobs for now. Your earnings will still be paid.",
  },
  reinstate_mechanic: {
    title: "Account reinstated",
    body: "Go on duty to be alerted to jobs again.",
  },
  approve_qualifications: {
    title: "Qualification approved",
    body: "You can now take jobs that require it.",
  },
  reject_qualifications: {
    title: "Qualification not approved",
    body: "You can still take jobs that do not require it.",
  },
};

export interface Decision {
  action: DecisionAction;
  changes: ProfileChanges;
  reason?: string;
  approvedQualifications?: Qualification[];
  refusedQualifications?: Qualification[];
}

/** Updates a locked profile, adds the audit event and notifies the mechanic. */
export async function recordDecision(
  transaction: Transaction,
  dispatcher: Actor,
  profile: MechanicProfileRow,
  { changes, ...decision }: Decision,
): Promise<void> {
  await updateProfile(transaction, profile, changes);
  await recordAuditEvent(transaction, {
    ...decision,
    dispatcherId: dispatcher.id,
    mechanicId: profile.userId,
  });

  const { action, reason } = decision;
  const { title, body } = NOTIFICATION_TEXTS[action];
  await notifyUsers(transaction, [profile.userId], {
    type: "verification_result",
    jobId: null,
    title,
    body: reason === undefined ? body : `${reason}\n${body}`,
  });
}
