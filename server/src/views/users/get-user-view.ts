import { eq } from "drizzle-orm";
import {
  TEAM_PERMISSIONS,
  type TeamPermission,
  type TeamRole,
} from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { getFirstRow } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { accountMembers, operatorAccounts } from "../../db/schema/accounts.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";
import { isPaymentDirect } from "../../services/payments/call-processor.ts";
import { hasOtherMembers } from "../../services/accounts/team-conditions.ts";

export interface UserView extends UserRow {
  accountId: string | null;
  teamRole: TeamRole | null;
  permissions: TeamPermission[];
  hasTeam: boolean;
  firstJobPaid: boolean;
  accountSuspendReason: string | null;
  isPaymentDirect: boolean;
}

const userViewQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select({
        user: users,
        account: operatorAccounts,
        teamRole: accountMembers.teamRole,
        hasTeam: hasOtherMembers(operatorAccounts.id),
      })
      .from(users)
      .leftJoin(accountMembers, eq(accountMembers.userId, users.id))
      .leftJoin(
        operatorAccounts,
        eq(operatorAccounts.id, accountMembers.accountId),
      )
      .where(eq(users.id, placeholder("userId")))
      .prepare("get_user_view"),
);

export async function getUserView(
  context: Pick<ServerContext, "db" | "paymentProcessor">,
  userId: string,
): Promise<UserView> {
  const { user, account, teamRole, hasTeam } = getFirstRow(
    await userViewQuery(context.db).execute({ userId }),
  );

  return {
    ...user,
    accountId: account?.id ?? null,
    teamRole,
    hasTeam,
    permissions: TEAM_PERMISSIONS.filter(
      (permission) =>
        teamRole !== null && hasPermission({ teamRole }, permission),
    ),
    firstJobPaid: account?.firstJobPaid ?? false,
    accountSuspendReason: account?.suspendReason ?? null,
    isPaymentDirect: isPaymentDirect(context),
  };
}
