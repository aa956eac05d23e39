import { desc, eq, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { refunds } from "../../db/schema/payments.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";
import { isDecisionOnMechanic } from "../../services/audit/mechanic-decisions.ts";
import type { AuditEvent } from "./schemas.ts";
import { auditEvents } from "../../db/schema/audit.ts";

const mechanics = alias(users, "mechanics");
const primaryMembers = alias(users, "primary_members");

/** Newest first. */
function selectAuditEvents(db: Database, condition: SQL | undefined) {
  return db
    .select({
      id: auditEvents.id,
      action: auditEvents.action,
      dispatcherId: auditEvents.dispatcherId,
      dispatcherName: users.displayName,
      jobId: auditEvents.jobId,
      job: { tailNumber: jobs.tailNumber, airportCode: jobs.airportCode },
      mechanicId: auditEvents.mechanicId,
      mechanicName: mechanics.displayName,
      operatorId: auditEvents.operatorId,
      operatorName: selectAccountName(primaryMembers),
      approvedQualifications: auditEvents.approvedQualifications,
      refusedQualifications: auditEvents.refusedQualifications,
      refund: { amountCents: refunds.amountCents, status: refunds.status },
      reason: auditEvents.reason,
      createdAt: auditEvents.createdAt,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.dispatcherId))
    .leftJoin(jobs, eq(jobs.id, auditEvents.jobId))
    .leftJoin(mechanics, eq(mechanics.id, auditEvents.mechanicId))
    .leftJoin(operatorAccounts, eq(operatorAccounts.id, auditEvents.operatorId))
    .leftJoin(
      primaryMembers,
      eq(primaryMembers.id, selectPrimaryMemberId(auditEvents.operatorId)),
    )
    .leftJoin(refunds, eq(refunds.id, auditEvents.refundId))
    .where(condition)
    .orderBy(desc(auditEvents.createdAt), desc(auditEvents.id));
}

export async function listAuditEvents(
  db: Database,
  pageQuery: PageQuery,
): Promise<Page<AuditEvent>> {
  const rows = await selectAuditEvents(
    db,
    isBeforeCursor(auditEvents.createdAt, auditEvents.id),
  )
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));

  return createPage(rows, pageQuery.limit, getCreationCursor);
}

export function listMechanicDecisions(
  db: Database,
  mechanicId: string,
): Promise<AuditEvent[]> {
  return selectAuditEvents(db, isDecisionOnMechanic(mechanicId));
}

export function listOperatorDecisions(
  db: Database,
  accountId: string,
): Promise<AuditEvent[]> {
  return selectAuditEvents(db, eq(auditEvents.operatorId, accountId));
}
