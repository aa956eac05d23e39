import { and, eq, getTableColumns, gt, inArray, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import {
  operatorAccounts,
  teamInvitations,
  type TeamInvitationRow,
} from "../../db/schema/accounts.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../accounts/account-members.ts";

export interface OpenInvitation extends TeamInvitationRow {
  accountName: string;
  invitedByName: string;
}

const primaryMembers = alias(users, "primary_members");

/** The invitations that match `condition` and have not expired, oldest first. */
export function listOpenInvitations(
  db: Database,
  condition: SQL | undefined,
  now: Date,
): Promise<OpenInvitation[]> {
  return db
    .select({
      ...getTableColumns(teamInvitations),
      accountName: selectAccountName(primaryMembers),
      invitedByName: users.displayName,
    })
    .from(teamInvitations)
    .innerJoin(users, eq(users.id, teamInvitations.invitedById))
    .innerJoin(
      operatorAccounts,
      eq(operatorAccounts.id, teamInvitations.accountId),
    )
    .innerJoin(
      primaryMembers,
      eq(primaryMembers.id, selectPrimaryMemberId(teamInvitations.accountId)),
    )
    .where(and(condition, gt(teamInvitations.expiresAt, now)))
    .orderBy(teamInvitations.expiresAt, teamInvitations.id);
}

export function isAddressedTo(db: Database, userId: string): SQL {
  return inArray(
    teamInvitations.email,
    db.select({ email: users.email }).from(users).where(eq(users.id, userId)),
  );
}
