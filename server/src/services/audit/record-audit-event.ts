import type { Qualification } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import { auditEvents, type AuditAction } from "../../db/schema/audit.ts";

interface NewAuditEvent {
  dispatcherId: string;
  action: AuditAction;
  jobId?: string;
  mechanicId?: string;
  operatorId?: string;
  refundId?: string;
  reason?: string;
  approvedQualifications?: Qualification[];
  refusedQualifications?: Qualification[];
}

/** Call it in the action's own transaction, so that neither commits without the other. */
export async function recordAuditEvent(
  { db, now }: Pick<Transaction, "db" | "now">,
  event: NewAuditEvent,
): Promise<void> {
  await db.insert(auditEvents).values({ ...event, createdAt: now });
}
