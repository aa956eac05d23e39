import { eq } from "drizzle-orm";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { accountMembers, teamInvitations } from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";
import { getOperatorAccount } from "../../services/accounts/operator-account.ts";
import { listOpenInvitations } from "../../services/teams/list-open-invitations.ts";
import type { Account, Member } from "./schemas.ts";

function listMembers(db: Database, accountId: string): Promise<Member[]> {
  return db
    .select({
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      phone: users.phone,
      teamRole: accountMembers.teamRole,
    })
    .from(accountMembers)
    .innerJoin(users, eq(users.id, accountMembers.userId))
    .where(eq(accountMembers.accountId, accountId))
    .orderBy(accountMembers.joinedAt, accountMembers.userId);
}

export async function getAccountView(
  { db, clock }: ServerContext,
  viewer: Actor,
): Promise<Account> {
  const accountId = getAccountId(viewer);

  return {
    ...(await getOperatorAccount(db, accountId)),
    members: await listMembers(db, accountId),
    invitations: hasPermission(viewer, "manage_account")
      ? await listOpenInvitations(
          db,
          eq(teamInvitations.accountId, accountId),
          clock.now(),
        )
      : [],
  };
}
