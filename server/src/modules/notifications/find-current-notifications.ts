import { and, eq, exists, gt, inArray, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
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
      ),
    );
  const offeredQuotes = db
    .select()
    .from(quotes)
    .where(and(eq(quotes.jobId, jobs.id), eq(quotes.status, "offered")));
  const pendingChangeRequests = db
    .select()
    .from(changeRequests)
    .where(
      and(
        eq(changeRequests.jobId, jobs.id),
        eq(changeRequests.status, "pending"),
      ),
    );

  return db
    .select({
      notification: notifications,
      recipient: users,
      onDuty: mechanicProfiles.onDuty,
      job: { status: jobs.status, expiresAt: jobs.expiresAt },
      isSuperseded: exists(supersedingNotifications).mapWith(Boolean),
      hasOfferedQuote: exists(offeredQuotes).mapWith(Boolean),
      hasPendingChangeRequest: exists(pendingChangeRequests).mapWith(Boolean),
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, users.id))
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
    ({
      notification,
      onDuty,
      job,
      isSuperseded,
      hasOfferedQuote,
      hasPendingChangeRequest,
    }) =>
      !isNotificationStale({
        type: notification.type,
        isRead: notification.readAt !== null,
        isSuperseded,
        isRecipientOnDuty: onDuty === true,
        job: job && {
          status: getEffectiveStatus(job, now),
          hasOfferedQuote,
          hasPendingChangeRequest,
        },
      }),
  );
}
