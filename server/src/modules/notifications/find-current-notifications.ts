import { and, eq, exists, gt, inArray, isNull, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  notifications,
  type NotificationRow,
} from "../../db/schema/notifications.ts";
import { quotes } from "../../db/schema/quotes.ts";
import { users, type UserRow } from "../../db/schema/users.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { isNotificationStale } from "../../domain/notifications/staleness.ts";
import { isVisibleToRecipient } from "../../services/notifications/is-visible-to-recipient.ts";

const laterNotifications = alias(notifications, "later_notifications");
const sourceProfiles = alias(mechanicProfiles, "source_profiles");

function selectNotificationStates(db: Database, notificationIds: string[]) {
  const supersedingNotifications = db
    .select()
    .from(laterNotifications)
    .where(
      and(
        eq(laterNotifications.userId, notifications.userId),
        gt(laterNotifications.createdAt, notifications.createdAt),
        eq(laterNotifications.type, notifications.type),
        sql`${laterNotifications.jobId} is not distinct from ${notifications.jobId}`,
        sql`${laterNotifications.sourceUserId} is not distinct from ${notifications.sourceUserId}`,
      ),
    );
  const offeredQuotes = db
    .select()
    .from(quotes)
    .where(
      and(
        eq(quotes.jobId, jobs.id),
        eq(
          quotes.mechanicId,
          sql`coalesce(${notifications.sourceUserId}, ${notifications.userId})`,
        ),
        eq(quotes.status, "offered"),
      ),
    );
  const pendingChangeRequests = db
    .select()
    .from(changeRequests)
    .where(
      and(
        eq(changeRequests.jobId, jobs.id),
        eq(changeRequests.status, "pending"),
      ),
    );
  const openReports = db
    .select()
    .from(incidentReports)
    .where(
      and(
        eq(incidentReports.jobId, jobs.id),
        isNull(incidentReports.resolvedAt),
      ),
    );
  const recipientBlocks = db
    .select()
    .from(blocks)
    .where(
      and(
        eq(blocks.operatorId, jobs.operatorId),
        eq(blocks.mechanicId, notifications.userId),
      ),
    );

  return db
    .select({
      notification: notifications,
      recipient: users,
      onDuty: mechanicProfiles.onDuty,
      isSourceAwaitingReview: sourceProfiles.isAwaitingReview,
      isSuperseded: exists(supersedingNotifications).mapWith(Boolean),
      job: {
        status: jobs.status,
        expiresAt: jobs.expiresAt,
        onSiteUserId: jobs.onSiteUserId,
      },
      jobFacts: {
        hasOfferedQuote: exists(offeredQuotes).mapWith(Boolean),
        hasPendingChangeRequest: exists(pendingChangeRequests).mapWith(Boolean),
        hasOpenReport: exists(openReports).mapWith(Boolean),
        isRecipientBlocked: exists(recipientBlocks).mapWith(Boolean),
      },
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, users.id))
    .leftJoin(
      sourceProfiles,
      eq(sourceProfiles.userId, notifications.sourceUserId),
    )
    .leftJoin(jobs, eq(jobs.id, notifications.jobId))
    .where(
      and(inArray(notifications.id, notificationIds), isVisibleToRecipient),
    );
}

/** Omits a notification that was deleted, is stale, or that its recipient can no longer see. */
export async function findCurrentNotifications(
  { db, clock }: ServerContext,
  notificationIds: string[],
): Promise<{ notification: NotificationRow; recipient: UserRow }[]> {
  const rows = await selectNotificationStates(db, notificationIds);
  const now = clock.now();

  return rows.filter(
    ({ notification, job, jobFacts, ...row }) =>
      !isNotificationStale({
        type: notification.type,
        isRead: notification.readAt !== null,
        isSuperseded: row.isSuperseded,
        isRecipientOnDuty: row.onDuty === true,
        isSourceAwaitingReview: row.isSourceAwaitingReview === true,
        job: job && {
          ...jobFacts,
          status: getEffectiveStatus(job, now),
          isRecipientOnSite: job.onSiteUserId === notification.userId,
        },
      }),
  );
}
