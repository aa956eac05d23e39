import { randomUUID } from "node:crypto";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertPermission } from "../../domain/accounts/team-permissions.ts";
import { createOperatorAccount } from "../../services/accounts/create-operator-account.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { detachMember } from "../../services/teams/detach-member.ts";
import { assertManagerRemains } from "../../services/teams/team-managers.ts";
import { lockMember } from "./lock-member.ts";

/** The member stays an operator, with an empty account of their own. Anyone may remove themselves. */
export async function removeMember(
  context: ServerContext,
  actor: Actor,
  userId: string,
): Promise<void> {
  const isLeaving = userId === actor.id;
  if (!isLeaving) {
    assertPermission(actor, "manage_account");
  }

  await runInTransaction(context, async (transaction) => {
    const member = await lockMember(transaction.db, actor, userId);
    await assertManagerRemains(transaction.db, member);

    await detachMember(transaction, member);
    await createOperatorAccount(transaction, userId, randomUUID());
    await notifyUsers(transaction, isLeaving ? [] : [userId], {
      type: "team_changed",
      jobId: null,
      title: "You were removed from your team",
      body: "You no longer see its jobs. You can post jobs of your own.",
    });
  });
}
