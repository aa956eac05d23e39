import { and, eq, inArray, or, sql } from "drizzle-orm";
import { DEFAULT_RATE_LIMITS } from "../../../config.ts";
import type { Database } from "../../../db/database.ts";
import { teamInvitations } from "../../../db/schema/accounts.ts";
import type { Transaction } from "../../../db/transaction.ts";
import { createRateLimitKey } from "../../../rate-limit/rate-limiter.ts";
import { rateLimits } from "../../../db/schema/rate-limits.ts";
import { eraseOperatorAccount } from "../../../services/teams/erase-operator-account.ts";
import { jobDeclines } from "../../../db/schema/declines.ts";
import { jobInvitations, jobViewers } from "../../../db/schema/alerts.ts";
import { auditEvents } from "../../../db/schema/audit.ts";
import type { Actor } from "../../../actor.ts";
import { changeRequests } from "../../../db/schema/change-requests.ts";
import { knownDevices, sessions } from "../../../db/schema/auth.ts";
import { blocks } from "../../../db/schema/blocks.ts";
import {
  incidentReplies,
  incidentReports,
} from "../../../db/schema/incident-reports.ts";
import { isDecisionOnMechanic } from "../../../services/audit/mechanic-decisions.ts";
import {
  getPartyId,
  hasJobParty,
} from "../../../services/jobs/jobs-in-progress.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { messages } from "../../../db/schema/messages.ts";
import { notifications } from "../../../db/schema/notifications.ts";
import { deletePhotos } from "../../../services/photos/delete-photos.ts";
import { photos } from "../../../db/schema/photos.ts";
import { quotes } from "../../../db/schema/quotes.ts";
import { reviewReports, reviews } from "../../../db/schema/reviews.ts";
import { users } from "../../../db/schema/users.ts";

const DELETED_USER_NAME = "Deleted user";

/** Every one of these jobs has ended, so they are updated in bulk and no `job:status` is emitted. */
async function anonymizeJobs(db: Database, user: Actor): Promise<void> {
  const version = sql`${jobs.version} + 1`;

  if (user.accountId !== null) {
    await db
      .update(jobs)
      .set({
        accessNote: null,
        contactPhone: null,
        purchaseOrder: null,
        photoKeys: [],
        version,
      })
      .where(eq(jobs.operatorId, user.accountId));
  }
  await db
    .update(jobs)
    .set({
      mechanicLegalName: null,
      mechanicCertNumber: null,
      pauseNote: null,
      pauseTrackingNumber: null,
      logbookPhotoKey: null,
      version,
    })
    .where(eq(jobs.mechanicId, user.id));
  await db
    .update(changeRequests)
    .set({ photoKeys: [] })
    .from(jobs)
    .where(
      and(eq(jobs.id, changeRequests.jobId), eq(jobs.mechanicId, user.id)),
    );

  const partyId = getPartyId(user);
  if (user.role !== null && partyId !== null) {
    await db
      .update(jobs)
      .set({ cancelReason: null })
      .where(and(hasJobParty(partyId), eq(jobs.cancelledBy, user.role)));
  }
}

async function eraseFreeText(db: Database, userId: string): Promise<void> {
  await db
    .update(quotes)
    .set({ note: null })
    .where(eq(quotes.mechanicId, userId));
  await db
    .update(reviews)
    .set({ text: null })
    .where(or(eq(reviews.operatorId, userId), eq(reviews.mechanicId, userId)));

  // The audit log holds a copy of each resolution note.
  await db
    .update(auditEvents)
    .set({ reason: null })
    .from(incidentReports)
    .where(
      and(
        eq(incidentReports.reporterId, userId),
        eq(auditEvents.jobId, incidentReports.jobId),
        eq(auditEvents.reason, incidentReports.resolutionNote),
      ),
    );
  await db
    .delete(incidentReplies)
    .where(
      inArray(
        incidentReplies.reportId,
        db
          .select({ id: incidentReports.id })
          .from(incidentReports)
          .where(eq(incidentReports.reporterId, userId)),
      ),
    );
  await db
    .update(incidentReports)
    .set({ description: null, resolutionNote: null })
    .where(eq(incidentReports.reporterId, userId));
  await db
    .update(auditEvents)
    .set({ reason: null })
    .where(isDecisionOnMechanic(userId));
}

async function deleteOwnedRows(db: Database, userId: string): Promise<void> {
  await db.delete(mechanicProfiles).where(eq(mechanicProfiles.userId, userId));
  await db.delete(jobDeclines).where(eq(jobDeclines.mechanicId, userId));
  await db.delete(jobViewers).where(eq(jobViewers.mechanicId, userId));
  await db.delete(jobInvitations).where(eq(jobInvitations.mechanicId, userId));
  await db.delete(blocks).where(eq(blocks.mechanicId, userId));
  await db.delete(reviewReports).where(eq(reviewReports.reporterId, userId));
  await db.delete(messages).where(eq(messages.senderId, userId));
  await db.delete(knownDevices).where(eq(knownDevices.userId, userId));
  await db.delete(sessions).where(eq(sessions.userId, userId));
  await db
    .delete(notifications)
    .where(
      or(
        eq(notifications.userId, userId),
        eq(notifications.sourceUserId, userId),
      ),
    );
  await deletePhotos(db, eq(photos.uploaderId, userId));
}

async function deleteRateLimitCounters(
  db: Database,
  subjects: string[],
): Promise<void> {
  const keys = Object.keys(DEFAULT_RATE_LIMITS).flatMap((name) =>
    subjects.map((subject) => createRateLimitKey(name, subject)),
  );
  await db.delete(rateLimits).where(inArray(rateLimits.key, keys));
}

export async function erasePersonalData(
  { db, now }: Transaction,
  user: Actor & { email: string },
): Promise<void> {
  await anonymizeJobs(db, user);

  // Changing a unique column waits for uncommitted rows that reference the user, so the next steps see them.
  await db
    .update(users)
    .set({
      email: null,
      displayName: DELETED_USER_NAME,
      phone: null,
      deletedAt: now,
    })
    .where(eq(users.id, user.id));

  await eraseFreeText(db, user.id);
  await deleteOwnedRows(db, user.id);
  await db.delete(teamInvitations).where(eq(teamInvitations.email, user.email));
  // The last member's row in `accountMembers` stays, so the account's jobs show "Deleted user".
  if (user.accountId !== null) {
    await eraseOperatorAccount(db, user.accountId);
  }
  await deleteRateLimitCounters(db, [user.id, user.email]);
}
