import type { Transaction } from "../../../db/transaction.ts";
import type { DecisionAction } from "../../../domain/mechanics/decision-rules.ts";
import { formatQualifications } from "../../../domain/mechanics/qualifications.ts";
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

const RENEWAL_REFUSAL_TEXT =
  "Your earlier approval is unchanged. You can send the document again.";

export interface Decision {
  action: DecisionAction;
  changes: ProfileChanges;
  reason?: string;
  approvedQualifications?: Qualification[];
  refusedQualifications?: Qualification[];
}

function describeQualifications(
  outcome: string,
  qualifications: Qualification[] = [],
): string | undefined {
  return qualifications.length === 0
    ? undefined
    : `${outcome}: ${formatQualifications(qualifications)}.`;
}

function createNoticeBody(
  profile: MechanicProfileRow,
  decision: Omit<Decision, "changes">,
): string {
  const { body } = NOTIFICATION_TEXTS[decision.action];
  const approval = describeQualifications(
    "Approved",
    decision.approvedQualifications,
  );
  const refusal = describeQualifications(
    "Not approved",
    decision.refusedQualifications,
  );
  const isRenewalRefused = decision.refusedQualifications?.some((item) =>
    profile.approvedQualifications.includes(item),
  );
  const lines =
    decision.action === "reject_qualifications"
      ? [
          refusal,
          decision.reason,
          isRenewalRefused ? RENEWAL_REFUSAL_TEXT : body,
        ]
      : [decision.reason, approval, body, refusal];

  return lines.filter((line) => line !== undefined).join("\n");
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

  await notifyUsers(transaction, [profile.userId], {
    type: "verification_result",
    jobId: null,
    title: NOTIFICATION_TEXTS[decision.action].title,
    body: createNoticeBody(profile, decision),
  });
}
