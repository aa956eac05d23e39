import { and, desc, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { auditEvents } from "../../db/schema/audit.ts";
import { users } from "../../db/schema/users.ts";
import {
  DECISION_ACTIONS,
  type StoredDecision,
} from "../../domain/mechanics/decision-rules.ts";

export function isDecisionOnMechanic(mechanicId: string): SQL | undefined {
  return and(
    eq(auditEvents.mechanicId, mechanicId),
    inArray(auditEvents.action, DECISION_ACTIONS),
  );
}

export async function findLatestDecision(
  db: Database,
  mechanicId: string,
): Promise<StoredDecision | undefined> {
  const [decision] = await db
    .select({
      ...getTableColumns(auditEvents),
      dispatcherName: users.displayName,
    })
    .from(auditEvents)
    .innerJoin(users, eq(users.id, auditEvents.dispatcherId))
    .where(isDecisionOnMechanic(mechanicId))
    .orderBy(desc(auditEvents.createdAt))
    .limit(1);

  return decision;
}
