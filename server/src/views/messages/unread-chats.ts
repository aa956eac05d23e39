import {
  and,
  count,
  eq,
  gt,
  lt,
  ne,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { conversations, messages } from "../../db/schema/messages.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";

/** A condition on `conversations`. */
export function isVisibleToUser(userId: Placeholder): SQL | undefined {
  return and(
    eq(conversations.userId, userId),
    hasJobAccess(conversations.userId),
  );
}

/** Joins a row of `conversations` to the messages that its user has not read. */
export const isUnreadMessage = and(
  eq(messages.jobId, conversations.jobId),
  gt(messages.sequence, conversations.lastReadSequence),
  ne(messages.senderId, conversations.userId),
);

const unreadChatsQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ userId: string }>) =>
    db
      .select({ jobId: conversations.jobId, unreadCount: count() })
      .from(conversations)
      .innerJoin(messages, isUnreadMessage)
      .where(
        and(
          isVisibleToUser(placeholder("userId")),
          lt(conversations.lastReadSequence, conversations.lastSequence),
        ),
      )
      .groupBy(conversations.jobId)
      .prepare("list_unread_chats"),
);

export function listUnreadChats(
  db: Database,
  userId: string,
): Promise<{ jobId: string; unreadCount: number }[]> {
  return unreadChatsQuery(db).execute({ userId });
}
