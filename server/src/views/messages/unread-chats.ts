import { and, count, eq, gt, lt, ne, or, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  conversations,
  messages,
  readPositions,
  type ConversationKey,
} from "../../db/schema/messages.ts";
import { hasPermission } from "../../domain/accounts/team-permissions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";

/** The account whose conversations `viewer` may read, if any. */
export function getChatAccountId(viewer: Actor): string | null {
  return hasPermission(viewer, "chat") ? viewer.accountId : null;
}

/** Joins a row of `readPositions` to the messages that its user has not read. */
export const isUnreadMessage: SQL | undefined = and(
  isInConversation(messages, readPositions),
  gt(messages.sequence, readPositions.lastReadSequence),
  ne(messages.senderId, readPositions.userId),
);

// A read position outlives its user's membership of the account, so the conversation decides access.
const unreadChatsQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{
      userId: string;
      accountId: string | null;
    }>,
  ) =>
    db
      .select({
        jobId: readPositions.jobId,
        mechanicId: readPositions.mechanicId,
        unreadCount: count(),
      })
      .from(readPositions)
      .innerJoin(conversations, isInConversation(conversations, readPositions))
      .innerJoin(messages, isUnreadMessage)
      .where(
        and(
          eq(readPositions.userId, placeholder("userId")),
          lt(readPositions.lastReadSequence, readPositions.lastSequence),
          hasJobAccess(readPositions.userId),
          or(
            eq(readPositions.mechanicId, readPositions.userId),
            eq(conversations.operatorId, placeholder("accountId")),
          ),
        ),
      )
      .groupBy(readPositions.jobId, readPositions.mechanicId)
      .prepare("list_unread_chats"),
);

export function listUnreadChats(
  db: Database,
  viewer: Actor,
): Promise<(ConversationKey & { unreadCount: number })[]> {
  return unreadChatsQuery(db).execute({
    userId: viewer.id,
    accountId: getChatAccountId(viewer),
  });
}
