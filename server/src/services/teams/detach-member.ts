import { and, eq, isNotNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  accountMembers,
  teamInvitations,
  type AccountMemberRow,
} from "../../db/schema/accounts.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { photos } from "../../db/schema/photos.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getPrimaryMember } from "../accounts/account-members.ts";
import { publishAccountChange } from "./publish-account-change.ts";
import { reassignOnSiteJobs } from "./reassign-on-site-jobs.ts";

type Member = Pick<AccountMemberRow, "accountId" | "userId">;

/** Otherwise a former manager could return through an invitation to a second address. */
export async function revokeInvitationsFrom(
  db: Database,
  userId: string,
): Promise<void> {
  await db
    .delete(teamInvitations)
    .where(eq(teamInvitations.invitedById, userId));
}

/** An uploader can always fetch a photo, and their deletion erases it. A job's photos stay with the account. */
async function transferJobPhotos(
  db: Database,
  { accountId, userId }: Member,
): Promise<void> {
  const manager = await getPrimaryMember(db, accountId);
  await db
    .update(photos)
    .set({ uploaderId: manager.id })
    .where(and(eq(photos.uploaderId, userId), eq(photos.purpose, "job")));
}

/** Ends a membership. The caller has locked the account, which has another manager. */
export async function detachMember(
  transaction: Transaction,
  member: Member,
): Promise<void> {
  const { db } = transaction;
  const { accountId, userId } = member;

  await publishAccountChange(transaction, accountId);
  await db.delete(accountMembers).where(eq(accountMembers.userId, userId));
  await revokeInvitationsFrom(db, userId);
  await reassignOnSiteJobs(transaction, accountId, userId);
  await transferJobPhotos(db, member);
  await db
    .delete(notifications)
    .where(
      and(eq(notifications.userId, userId), isNotNull(notifications.jobId)),
    );
}
