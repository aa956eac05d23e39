import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { operatorAccounts, teamInvitations } from "../../db/schema/accounts.ts";
import { aircraft } from "../../db/schema/aircraft.ts";
import { auditEvents } from "../../db/schema/audit.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { deleteSavedCard } from "../payments/saved-cards.ts";

/** For an account whose last member is deleted or joins a team. Its row stays, for the records that refer to it. */
export async function eraseOperatorAccount(
  db: Database,
  accountId: string,
): Promise<void> {
  await db.delete(aircraft).where(eq(aircraft.operatorId, accountId));
  await db.delete(blocks).where(eq(blocks.operatorId, accountId));
  await db
    .update(auditEvents)
    .set({ reason: null })
    .where(eq(auditEvents.operatorId, accountId));
  await deleteSavedCard(db, accountId);
  await db
    .delete(teamInvitations)
    .where(eq(teamInvitations.accountId, accountId));
  await db
    .update(operatorAccounts)
    .set({ companyName: null, billingAddress: null, suspendReason: null })
    .where(eq(operatorAccounts.id, accountId));
}
