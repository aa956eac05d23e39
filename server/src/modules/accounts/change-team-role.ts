import { and, eq, inArray } from "drizzle-orm";
import type { Actor, TeamRole } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  accountMembers,
  type AccountMemberRow,
} from "../../db/schema/accounts.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";
import { TEAM_ROLE_PHRASES } from "../../domain/accounts/team-rules.ts";
import { listForbiddenNoticeTypes } from "../../domain/notifications/notice-audience.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { revokeInvitationsFrom } from "../../services/teams/detach-member.ts";
import { publishAccountChange } from "../../services/teams/publish-account-change.ts";
import { reassignOnSiteJobs } from "../../services/teams/reassign-on-site-jobs.ts";
import { assertManagerRemains } from "../../services/teams/team-managers.ts";
import { getAccountView } from "../../views/accounts/get-account-view.ts";
import type { Account } from "../../views/accounts/schemas.ts";
import { getUserView } from "../../views/users/get-user-view.ts";
import { lockMember } from "./lock-member.ts";

/** Takes away what the member's new role does not allow. */
async function revokeFormerAccess(
  transaction: Transaction,
  member: AccountMemberRow,
): Promise<void> {
  const { db } = transaction;
  const { accountId, userId, teamRole } = member;

  if (!hasPermission(member, "manage_account")) {
    await revokeInvitationsFrom(db, userId);
  }
  if (!hasPermission(member, "request_work")) {
    await reassignOnSiteJobs(transaction, accountId, userId);
  }
  await db
    .delete(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        inArray(notifications.type, listForbiddenNoticeTypes(teamRole)),
      ),
    );
}

export async function changeTeamRole(
  context: ServerContext,
  manager: Actor,
  userId: string,
  teamRole: TeamRole,
): Promise<Account> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const member = await lockMember(db, manager, userId);
    const isRepeatedRequest = member.teamRole === teamRole;
    if (isRepeatedRequest) {
      return;
    }
    await assertManagerRemains(db, member);

    await db
      .update(accountMembers)
      .set({ teamRole })
      .where(eq(accountMembers.userId, userId));
    await revokeFormerAccess(transaction, { ...member, teamRole });
    await notifyUsers(transaction, userId === manager.id ? [] : [userId], {
      type: "team_changed",
      jobId: null,
      title: "Your role changed",
      body: `You are now ${TEAM_ROLE_PHRASES[teamRole]}.`,
    });
    await publishAccountChange(transaction, member.accountId);
  });

  // A manager can have changed their own role.
  return getAccountView(context, await getUserView(context, manager.id));
}
