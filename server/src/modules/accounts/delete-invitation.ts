import { and, eq, type SQL } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { teamInvitations } from "../../db/schema/accounts.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createNotFoundError } from "../../errors.ts";
import { isAddressedTo } from "../../services/teams/list-open-invitations.ts";
import { publishAccountChange } from "../../services/teams/publish-account-change.ts";

function deleteInvitation(
  context: ServerContext,
  invitationId: string,
  accessCondition: SQL,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const [invitation] = await transaction.db
      .delete(teamInvitations)
      .where(and(eq(teamInvitations.id, invitationId), accessCondition))
      .returning();
    if (!invitation) {
      throw createNotFoundError("Invitation");
    }

    await publishAccountChange(transaction, invitation.accountId);
  });
}

export function revokeInvitation(
  context: ServerContext,
  manager: Actor,
  invitationId: string,
): Promise<void> {
  return deleteInvitation(
    context,
    invitationId,
    eq(teamInvitations.accountId, getAccountId(manager)),
  );
}

export function declineInvitation(
  context: ServerContext,
  invitee: Actor,
  invitationId: string,
): Promise<void> {
  return deleteInvitation(
    context,
    invitationId,
    isAddressedTo(context.db, invitee.id),
  );
}
