import { and, desc, eq, isNull } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { isVisibleToRecipient } from "../../services/notifications/is-visible-to-recipient.ts";
import type { InboxNotification } from "./schemas.ts";

interface NotificationListQuery extends PageQuery {
  jobId?: string;
  status: "all" | "unread";
}

export async function listNotifications(
  db: Database,
  userId: string,
  { jobId, status, ...pageQuery }: NotificationListQuery,
): Promise<Page<InboxNotification>> {
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        isVisibleToRecipient,
        jobId === undefined ? undefined : eq(notifications.jobId, jobId),
        status === "unread" ? isNull(notifications.readAt) : undefined,
        isBeforeCursor(notifications.createdAt, notifications.id),
      ),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));

  return createPage(rows, pageQuery.limit, getCreationCursor);
}
