import { and, eq, gt, ne, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  messages,
  readPositions,
  type ConversationKey,
  type MessageRow,
} from "../../db/schema/messages.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import { users } from "../../db/schema/users.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";

export type ConversationReader = ConversationKey & { userId: string };

type UnemailedMessage = Pick<MessageRow, "sequence" | "sentAt" | "text"> & {
  senderName: string;
};

/** Null unless the notification is about a chat message. */
export function getConversationReader({
  jobId,
  mechanicId,
  userId,
}: NotificationRow): ConversationReader | null {
  return jobId === null || mechanicId === null
    ? null
    : { jobId, mechanicId, userId };
}

function isPositionOf(reader: ConversationReader): SQL | undefined {
  return and(
    isInConversation(readPositions, reader),
    eq(readPositions.userId, reader.userId),
  );
}

/** The others' messages that the reader has seen neither in the app nor in an email, oldest first. */
export function listUnemailedMessages(
  db: Database,
  reader: ConversationReader,
): Promise<UnemailedMessage[]> {
  return db
    .select({
      sequence: messages.sequence,
      sentAt: messages.sentAt,
      text: messages.text,
      senderName: users.displayName,
    })
    .from(readPositions)
    .innerJoin(messages, isInConversation(messages, readPositions))
    .innerJoin(users, eq(users.id, messages.senderId))
    .where(
      and(
        isPositionOf(reader),
        gt(messages.sequence, readPositions.lastReadSequence),
        gt(messages.sequence, readPositions.lastEmailedSequence),
        ne(messages.senderId, reader.userId),
      ),
    )
    .orderBy(messages.sequence);
}

export async function markMessagesEmailed(
  db: Database,
  reader: ConversationReader,
  lastSequence: number,
): Promise<void> {
  await db
    .update(readPositions)
    .set({
      lastEmailedSequence: sql`greatest(${readPositions.lastEmailedSequence}, ${lastSequence})`,
    })
    .where(isPositionOf(reader));
}
