import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  accountMembers,
  teamInvitations,
  type AccountMemberRow,
  type TeamInvitationRow,
} from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import {
  getJoinRefusal,
  TEAM_ROLE_PHRASES,
} from "../../domain/accounts/team-rules.ts";
import {
  ApiError,
  createConflictError,
  createFieldError,
} from "../../errors.ts";
import { listMemberIds } from "../../services/accounts/account-members.ts";
import { lockOperatorAccount } from "../../services/accounts/operator-account.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import { eraseOperatorAccount } from "../../services/teams/erase-operator-account.ts";
import { getInviteeState } from "../../services/teams/get-invitee-state.ts";
import { listOpenInvitations } from "../../services/teams/list-open-invitations.ts";
import { publishAccountChange } from "../../services/teams/publish-account-change.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getUserView, type UserView } from "../../views/users/get-user-view.ts";
import { assertTeamNotFull } from "./assert-team-not-full.ts";
import type { AcceptInvitationInput } from "./schemas.ts";

function createInvitationNotFoundError(): ApiError {
  return new ApiError({
    status: 404,
    code: "not_found",
    title: "This invitation has expired or was withdrawn. Ask for a new one.",
  });
}

async function findMembership(
  db: Database,
  userId: string,
): Promise<AccountMemberRow | undefined> {
  const [membership] = await db
    .select()
    .from(accountMembers)
    .where(eq(accountMembers.userId, userId));
  return membership;
}

/** Locks its account and the invitee's own, in the order of their ids. */
async function lockInvitation(
  { db, now }: Transaction,
  invitationId: string,
  email: string,
  ownAccountId: string | undefined,
): Promise<TeamInvitationRow> {
  const isInvitation = and(
    eq(teamInvitations.id, invitationId),
    eq(teamInvitations.email, email),
  );
  const [openInvitation] = await listOpenInvitations(db, isInvitation, now);
  if (!openInvitation) {
    throw createInvitationNotFoundError();
  }

  for (const accountId of [openInvitation.accountId, ownAccountId].sort()) {
    if (accountId) {
      await lockOperatorAccount(db, accountId);
    }
  }

  // It can be revoked, or given another role, until its account is locked.
  const [invitation] = await db
    .select()
    .from(teamInvitations)
    .where(isInvitation)
    .for("update");
  if (!invitation) {
    throw createInvitationNotFoundError();
  }

  return invitation;
}

async function assertUserCanJoin(db: Database, userId: string): Promise<void> {
  const refusal = getJoinRefusal(await getInviteeState(db, userId));
  if (refusal) {
    throw createConflictError(refusal.code, refusal.title);
  }
}

async function eraseOwnAccount(db: Database, userId: string): Promise<void> {
  const membership = await findMembership(db, userId);
  if (membership) {
    await db.delete(accountMembers).where(eq(accountMembers.userId, userId));
    await eraseOperatorAccount(db, membership.accountId);
  }
}

async function addMember(
  transaction: Transaction,
  userId: string,
  displayName: string,
  { id: invitationId, accountId, teamRole }: TeamInvitationRow,
): Promise<void> {
  const { db, now } = transaction;
  const managerIds = await listMemberIds(db, accountId, "manage_account");

  await db
    .update(users)
    .set({ role: "operator", displayName })
    .where(eq(users.id, userId));
  await db
    .insert(accountMembers)
    .values({ userId, accountId, teamRole, invitationId, joinedAt: now });

  await notifyUsers(transaction, managerIds, {
    type: "team_changed",
    jobId: null,
    sourceUserId: userId,
    title: "Invitation accepted",
    body: `${displayName} joined your team as ${TEAM_ROLE_PHRASES[teamRole]}.`,
  });
  await publishAccountChange(transaction, accountId);
}

export async function acceptInvitation(
  context: ServerContext,
  { id: userId }: Actor,
  invitationId: string,
  input: AcceptInvitationInput,
): Promise<UserView> {
  await runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const user = await lockActiveUser(db, userId);
    const membership = await findMembership(db, userId);
    const isRepeatedRequest = membership?.invitationId === invitationId;
    if (isRepeatedRequest) {
      return;
    }

    const invitation = await lockInvitation(
      transaction,
      invitationId,
      user.email,
      membership?.accountId,
    );
    await assertUserCanJoin(db, userId);
    await assertTeamNotFull(db, invitation.accountId);
    const displayName = input.displayName ?? user.displayName;
    if (displayName === "") {
      throw createFieldError("displayName", "Enter a name");
    }

    await db
      .delete(teamInvitations)
      .where(eq(teamInvitations.id, invitation.id));
    await eraseOwnAccount(db, userId);
    await addMember(transaction, userId, displayName, invitation);
  });

  return getUserView(context, userId);
}
