import { and, count, desc, eq, isNull, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  createPage,
  getCreationCursor,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { listUnreadChats } from "../messages/unread-chats.ts";
import { isVisibleToRecipient } from "../../services/notifications/queries.ts";
import type {
  InboxNotification,
  UnreadCounts,
} from "../../domain/notifications/schemas.ts";
import { notifications } from "../../db/schema/notifications.ts";

const isInInbox = and(
  eq(notifications.userId, sql.placeholder("userId")),
  isVisibleToRecipient,
);

const inboxQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(notifications)
    .where(
      and(isInInbox, isBeforeCursor(notifications.createdAt, notifications.id)),
    )
    .orderBy(desc(notifications.createdAt), desc(notifications.id))
    .limit(rowLimitPlaceholder)
    .prepare("list_notifications"),
);

const unreadCountQuery = definePreparedQuery((db) =>
  db
    .select({ notificationCount: count() })
    .from(notifications)
    .where(and(isInInbox, isNull(notifications.readAt)))
    .prepare("count_unread_notifications"),
);

export async function listNotifications(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<InboxNotification>> {
  const rows = await inboxQuery(db).execute({
    userId,
    ...getPageParameters(pageQuery),
  });
  return createPage(rows, pageQuery.limit, getCreationCursor);
}

export async function getUnreadCounts(
  db: Database,
  userId: string,
): Promise<UnreadCounts> {
  const [rows, unreadChats] = await Promise.all([
    unreadCountQuery(db).execute({ userId }),
    listUnreadChats(db, userId),
  ]);
  const messageCount = unreadChats.reduce(
    (total, chat) => total + chat.unreadCount,
    0,
  );

  return { ...getFirstRow(rows), messageCount, unreadChats };
}
