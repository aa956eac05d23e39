import { and, desc, eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { getAccountId, type Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  createPage,
  getPageParameters,
  isBeforeCursor,
  rowLimitPlaceholder,
  type Page,
  type PageQuery,
} from "../../db/pagination.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { airports } from "../../db/schema/airports.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../db/schema/mechanics.ts";
import {
  conversations,
  messages,
  readPositions,
} from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import type { Conversation } from "./schemas.ts";
import { isUnreadMessage } from "./unread-chats.ts";

const mechanics = alias(users, "mechanic");
const primaryMembers = alias(users, "primary_member");
const senders = alias(users, "sender");

function isVisibleTo(viewer: Actor): SQL | undefined {
  return viewer.role === "mechanic"
    ? and(
        eq(conversations.mechanicId, viewer.id),
        hasJobAccess(sql`${viewer.id}`),
      )
    : eq(conversations.operatorId, getAccountId(viewer));
}

function selectConversations(db: Database, viewer: Actor) {
  const lastMessage = db
    .select()
    .from(messages)
    .where(isInConversation(messages, conversations))
    .orderBy(desc(messages.sequence))
    .limit(1)
    .as("last_message");

  return db
    .select({
      conversation: conversations,
      job: {
        tailNumber: jobs.tailNumber,
        airportCode: jobs.airportCode,
        status: jobs.status,
        mechanicId: jobs.mechanicId,
      },
      timeZone: airports.timeZone,
      accountName: selectAccountName(primaryMembers),
      mechanicName: mechanics.displayName,
      mechanicPhotoKey: mechanicProfiles.profilePhotoKey,
      senderName: senders.displayName,
      lastMessage: {
        id: lastMessage.id,
        jobId: lastMessage.jobId,
        mechanicId: lastMessage.mechanicId,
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
    .innerJoin(airports, eq(airports.icao, jobs.airportIcao))
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, jobs.operatorId))
    .innerJoin(
      primaryMembers,
      eq(primaryMembers.id, selectPrimaryMemberId(jobs.operatorId)),
    )
    .innerJoin(mechanics, eq(mechanics.id, conversations.mechanicId))
    .leftJoin(mechanicProfiles, eq(mechanicProfiles.userId, mechanics.id))
    .leftJoin(
      readPositions,
      and(
        isInConversation(readPositions, conversations),
        eq(readPositions.userId, viewer.id),
      ),
    )
    .crossJoinLateral(lastMessage)
    .innerJoin(senders, eq(senders.id, lastMessage.senderId));
}

type ConversationViewRow = Awaited<
  ReturnType<typeof selectConversations>
>[number];

function createConversationView(
  row: ConversationViewRow,
  viewer: Actor,
): Conversation {
  const { jobId, mechanicId, operatorId } = row.conversation;
  const isMechanicView = viewer.role === "mechanic";
  const isJobTaken =
    row.job.mechanicId !== null && row.job.mechanicId !== mechanicId;

  return {
    jobId,
    mechanicId,
    tailNumber: row.job.tailNumber,
    airportCode: row.job.airportCode,
    timeZone: row.timeZone,
    jobStatus: isMechanicView && isJobTaken ? "matched" : row.job.status,
    isAssigned: row.job.mechanicId === mechanicId,
    isJobTaken,
    otherParty: isMechanicView
      ? { id: operatorId, displayName: row.accountName, profilePhotoKey: null }
      : {
          id: mechanicId,
          displayName: row.mechanicName,
          profilePhotoKey: row.mechanicPhotoKey,
        },
    lastMessage: { ...row.lastMessage, senderName: row.senderName },
    unreadCount: row.unreadCount,
  };
}

export async function listConversations(
  db: Database,
  viewer: Actor,
  { jobId, ...pageQuery }: PageQuery & { jobId?: string },
): Promise<Page<Conversation>> {
  const rows = await selectConversations(db, viewer)
    .where(
      and(
        isVisibleTo(viewer),
        jobId === undefined ? undefined : eq(conversations.jobId, jobId),
        isBeforeCursor(conversations.lastMessageAt, conversations.id),
      ),
    )
    .orderBy(desc(conversations.lastMessageAt), desc(conversations.id))
    .limit(rowLimitPlaceholder)
    .execute(getPageParameters(pageQuery));

  const page = createPage(rows, pageQuery.limit, ({ conversation }) => ({
    timestamp: conversation.lastMessageAt,
    id: conversation.id,
  }));
  return {
    ...page,
    items: page.items.map((row) => createConversationView(row, viewer)),
  };
}
