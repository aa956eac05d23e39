import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import { teamInvitations } from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { TEAM_ROLE_PHRASES } from "../../domain/accounts/team-rules.ts";
import { createFieldError } from "../../errors.ts";
import { LIMITS } from "../../limits.ts";
import {
  findMember,
  lockAccountAsMember,
} from "../../services/accounts/lock-membership.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { enqueueTasks } from "../../services/tasks/enqueue-tasks.ts";
import { listOpenInvitations } from "../../services/teams/list-open-invitations.ts";
import { publishAccountChange } from "../../services/teams/publish-account-change.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { addMilliseconds, DAY_MS } from "../../utils/time.ts";
import type { Invitation } from "../../views/accounts/schemas.ts";
import { assertTeamNotFull } from "./assert-team-not-full.ts";
import type { InviteMemberInput } from "./schemas.ts";

async function findUserId(
  db: Database,
  email: string,
): Promise<string | undefined> {
  const [user] = await db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.email, email));
  return user?.id;
}

/** It replaces an expired invitation to the same address, or one for another role. */
async function saveInvitation(
  { db, now }: Transaction,
  accountId: string,
  invitedById: string,
  { email, teamRole }: InviteMemberInput,
): Promise<Invitation> {
  const terms = {
    teamRole,
    invitedById,
    expiresAt: addMilliseconds(now, LIMITS.invitationLifetimeDays * DAY_MS),
  };

  const rows = await db
    .insert(teamInvitations)
    .values({ accountId, email, ...terms })
    .onConflictDoUpdate({
      target: [teamInvitations.email, teamInvitations.accountId],
      set: terms,
    })
    .returning();
  return getFirstRow(rows);
}

export function inviteMember(
  context: ServerContext,
  manager: Actor,
  input: InviteMemberInput,
): Promise<Invitation> {
  return runInTransaction(context, async (transaction) => {
    const { db, client, now } = transaction;
    await lockActiveUser(db, manager.id);
    const { id: accountId } = await lockAccountAsMember(db, manager);

    const [openInvitation] = await listOpenInvitations(
      db,
      and(
        eq(teamInvitations.accountId, accountId),
        eq(teamInvitations.email, input.email),
      ),
      now,
    );
    if (openInvitation?.teamRole === input.teamRole) {
      return openInvitation;
    }

    const inviteeId = await findUserId(db, input.email);
    if (inviteeId && (await findMember(db, accountId, inviteeId))) {
      throw createFieldError("email", "This person is already in your team");
    }
    await assertTeamNotFull(db, accountId);
    await context.rateLimiter.consumeQuota(
      "invitationsPerAccount",
      accountId,
      client,
    );

    const invitation = await saveInvitation(
      transaction,
      accountId,
      manager.id,
      input,
    );
    await enqueueTasks(db, "send_invitation_email", [
      { invitationId: invitation.id },
    ]);
    await notifyUsers(transaction, inviteeId ? [inviteeId] : [], {
      type: "team_invitation",
      jobId: null,
      title: "Team invitation",
      body: `You are invited to join a team as ${TEAM_ROLE_PHRASES[input.teamRole]}.`,
    });
    await publishAccountChange(transaction, accountId);
    return invitation;
  });
}
