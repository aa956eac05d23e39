import { and, eq, gt, type SQL } from "drizzle-orm";
import { teamInvitations } from "../../db/schema/accounts.ts";

export function isOpenInvitationOf(
  accountId: string,
  now: Date,
): SQL | undefined {
  return and(
    eq(teamInvitations.accountId, accountId),
    gt(teamInvitations.expiresAt, now),
  );
}
