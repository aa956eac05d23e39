import { and, count, eq, isNull } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { getFirstRow, type Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { isVisibleToRecipient } from "../../services/notifications/is-visible-to-recipient.ts";
import { listUnreadChats } from "../messages/unread-chats.ts";
import type { UnreadCounts } from "./schemas.ts";

const unreadCountQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select({ notificationCount: count() })
      .from(notifications)
      .where(
        and(
          eq(notifications.userId, placeholder("userId")),
          isNull(notifications.readAt),
          isVisibleToRecipient,
        ),
      )
      .prepare("count_unread_notifications"),
);

export async function getUnreadCounts(
  db: Database,
  viewer: Actor,
): Promise<UnreadCounts> {
  const [rows, unreadChats] = await Promise.all([
    unreadCountQuery(db).execute({ userId: viewer.id }),
    listUnreadChats(db, viewer),
  ]);
  const messageCount = unreadChats.reduce(
    (total, chat) => total + chat.unreadCount,
    0,
  );

  return { ...getFirstRow(rows), messageCount, unreadChats };
}
