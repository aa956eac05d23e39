import { eq } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import { operatorAccounts } from "../../../db/schema/accounts.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { listMemberIds } from "../../../services/accounts/account-members.ts";
import { recordAuditEvent } from "../../../services/audit/record-audit-event.ts";
import { notifyUsers } from "../../../services/notifications/notify-users.ts";

const NOTIFICATION_TEXTS = {
  suspend_operator: {
    title: "Account suspended",
    body: "You cannot post jobs or hire for now. You can still pay and read your records.",
  },
  reinstate_operator: {
    title: "Account reinstated",
    body: "You can post jobs again.",
  },
};

/** Updates a locked account, adds the audit event and notifies its members. */
export async function recordAccountDecision(
  transaction: Transaction,
  dispatcher: Actor,
  accountId: string,
  {
    action,
    reason,
  }: { action: keyof typeof NOTIFICATION_TEXTS; reason: string },
): Promise<void> {
  const { db } = transaction;
  await db
    .update(operatorAccounts)
    .set({ suspendReason: action === "suspend_operator" ? reason : null })
    .where(eq(operatorAccounts.id, accountId));
  await recordAuditEvent(transaction, {
    dispatcherId: dispatcher.id,
    action,
    operatorId: accountId,
    reason,
  });

  const { title, body } = NOTIFICATION_TEXTS[action];
  await notifyUsers(transaction, await listMemberIds(db, accountId), {
    type: "account_status",
    jobId: null,
    title,
    body: `${reason}\n${body}`,
  });
}
