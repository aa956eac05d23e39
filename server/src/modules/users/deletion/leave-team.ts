import type { Actor } from "../../../actor.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { lockAccountAsMember } from "../../../services/accounts/lock-membership.ts";
import { detachMember } from "../../../services/teams/detach-member.ts";
import {
  assertManagerRemains,
  isTeamMember,
} from "../../../services/teams/team-managers.ts";

/** Returns the actor as deletion must see them: with no account if it has other members, so that it is kept whole. */
export async function leaveTeam(
  transaction: Transaction,
  actor: Actor,
): Promise<Actor> {
  const { db } = transaction;
  if (actor.accountId === null) {
    return actor;
  }

  await lockAccountAsMember(db, actor);
  if (!(await isTeamMember(db, actor))) {
    return actor;
  }

  const member = { accountId: actor.accountId, userId: actor.id };
  await assertManagerRemains(db, member);
  await detachMember(transaction, member);
  return { ...actor, accountId: null, teamRole: null };
}
