import { and, desc, eq, sql } from "drizzle-orm";
import { type Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageParameters,
  type PageQuery,
} from "../../db/pagination.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { selectOtherPartyId } from "../../services/jobs/job-conditions.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import { users } from "../../db/schema/users.ts";
import { isUnreadMessage, isVisibleToUser } from "./unread-chats.ts";
import type { Conversation } from "./schemas.ts";
import { conversations, messages } from "../../db/schema/messages.ts";

const conversationsQuery = definePreparedQuery(
  (
    db,
    placeholder: PlaceholderFactory<{ userId: string } & PageParameters>,
  ) => {
    const lastMessage = db
      .select()
      .from(messages)
      .where(eq(messages.jobId, conversations.jobId))
      .orderBy(desc(messages.sequence))
      .limit(1)
      .as("last_message");

    return db
      .select({
        jobId: conversations.jobId,
        lastMessageAt: conversations.lastMessageAt,
        tailNumber: jobs.tailNumber,
        airportCode: jobs.airportCode,
        jobStatus: jobs.status,
        otherParty: {
          id: users.id,
          displayName: users.displayName,
          profilePhotoKey: mechanicProfiles.profilePhotoKey,
        },
        lastMessage: {
          id: lastMessage.id,
          jobId: lastMessage.jobId,
          senderId: lastMessage.senderId,
          clientId: lastMessage.clientId,
          sequence: lastMessage.sequence,
          text: lastMessage.text,
          photoKey: lastMessage.photoKey,
          writtenAt: lastMessage.writtenAt,
          sentAt: lastMessage.sentAt,
        },
        unreadCount: sql<number>`(select count(*)::integer from ${messages} where ${isUnreadMessage})`,
      })
      .from(conversations)
      .innerJoin(jobs, eq(jobs.id, conversations.jobId))
      .innerJoin(users, eq(users.id, selectOtherPartyId(conversations.userId)))
      .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, users.id))
      .crossJoinLateral(lastMessage)
      .where(
        and(
          isVisibleToUser(placeholder("userId")),
          isBeforeCursor(conversations.lastMessageAt, conversations.jobId),
        ),
      )
      .orderBy(desc(conversations.lastMessageAt), desc(conversations.jobId))
      .limit(rowLimitPlaceholder)
      .prepare("list_conversations");
  },
);

export async function listConversations(
  db: Database,
  userId: string,
  pageQuery: PageQuery,
): Promise<Page<Conversation>> {
  const rows = await conversationsQuery(db).execute({
    userId,
    ...getPageParameters(pageQuery),
  });
  return createPage(rows, pageQuery.limit, (row) => ({
    timestamp: row.lastMessageAt,
    id: row.jobId,
  }));
}
