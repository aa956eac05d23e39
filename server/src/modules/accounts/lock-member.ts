import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import type { AccountMemberRow } from "../../db/schema/accounts.ts";
import { createNotFoundError } from "../../errors.ts";
import {
  findMember,
  lockAccountAsMember,
} from "../../services/accounts/lock-membership.ts";

/** Locks the actor's account, and throws 404 unless `userId` is one of its members. */
export async function lockMember(
  db: Database,
  actor: Actor,
  userId: string,
): Promise<AccountMemberRow> {
  const account = await lockAccountAsMember(db, actor);
  const member = await findMember(db, account.id, userId);
  if (!member) {
    throw createNotFoundError("Member");
  }

  return member;
}
