import { and, eq, lt, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  readPositions,
  type ConversationKey,
  type MessageRow,
  type ReadPositionRow,
} from "../../db/schema/messages.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";

export async function markMessageUnread(
  db: Database,
  { jobId, mechanicId, sequence }: MessageRow,
  userIds: string[],
): Promise<void> {
  await db
    .insert(readPositions)
    .values(
      userIds.map((userId) => ({
        jobId,
        mechanicId,
        userId,
        lastSequence: sequence,
        lastReadSequence: sequence - 1,
      })),
    )
    .onConflictDoUpdate({
      target: [
        readPositions.jobId,
        readPositions.mechanicId,
        readPositions.userId,
      ],
      set: { lastSequence: sequence },
    });
}

/** A message can come from the offline outbox, so sending it does not mark earlier messages read. */
export async function markOwnMessageRead(
  db: Database,
  message: MessageRow,
): Promise<void> {
  await db
    .update(readPositions)
    .set({ lastReadSequence: message.sequence })
    .where(
      and(
        isInConversation(readPositions, message),
        eq(readPositions.userId, message.senderId),
        eq(readPositions.lastReadSequence, message.sequence - 1),
      ),
    );
}

/** Advances to `sequence`, or to the last message if that is lower. Returns undefined if nothing changed. */
export async function advanceReadPosition(
  db: Database,
  key: ConversationKey,
  readerId: string,
  sequence: number,
): Promise<ReadPositionRow | undefined> {
  const readSequence = sql`least(${readPositions.lastSequence}, ${sequence})`;

  const [position] = await db
    .update(readPositions)
    .set({ lastReadSequence: readSequence })
    .where(
      and(
        isInConversation(readPositions, key),
        eq(readPositions.userId, readerId),
        lt(readPositions.lastReadSequence, readSequence),
      ),
    )
    .returning();

  return position;
}
