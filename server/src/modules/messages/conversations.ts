import { and, eq, lt, max, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  conversations,
  type ConversationRow,
  type MessageRow,
} from "../../db/schema/messages.ts";
import { getParticipantIds } from "../../services/jobs/get-participant-ids.ts";

/** Call it under the job's lock. It reads `conversations`, so a deleted message's sequence is not reused. */
export async function getNextSequence(
  db: Database,
  jobId: string,
): Promise<number> {
  const { lastSequence } = getFirstRow(
    await db
      .select({ lastSequence: max(conversations.lastSequence) })
      .from(conversations)
      .where(eq(conversations.jobId, jobId)),
  );

  return lastSequence === null ? 1 : lastSequence + 1;
}

/** Makes `message` the latest in each party's conversation. The first message creates them. */
export async function advanceConversations(
  db: Database,
  job: JobRow,
  { jobId, sequence, sentAt }: MessageRow,
): Promise<void> {
  // A suspended mechanic is included, so that the message is unread after a reinstatement.
  const { operatorIds } = await getParticipantIds(db, jobId);
  const partyIds =
    job.mechanicId === null ? operatorIds : [...operatorIds, job.mechanicId];
  const latestValues = { lastSequence: sequence, lastMessageAt: sentAt };

  await db
    .insert(conversations)
    .values(
      partyIds.map((userId) => ({
        jobId,
        userId,
        lastReadSequence: 0,
        ...latestValues,
      })),
    )
    .onConflictDoUpdate({
      target: [conversations.jobId, conversations.userId],
      set: latestValues,
    });
}

/** A message can come from the offline outbox, so sending it does not mark earlier messages read. */
export async function markOwnMessageRead(
  db: Database,
  { jobId, senderId, sequence }: MessageRow,
): Promise<void> {
  await db
    .update(conversations)
    .set({ lastReadSequence: sequence })
    .where(
      and(
        eq(conversations.jobId, jobId),
        eq(conversations.userId, senderId),
        eq(conversations.lastReadSequence, sequence - 1),
      ),
    );
}

/** Advances to `sequence`, or to the last message if that is lower. Returns undefined if nothing changed. */
export async function advanceReadPosition(
  db: Database,
  jobId: string,
  readerId: string,
  sequence: number,
): Promise<ConversationRow | undefined> {
  const readSequence = sql`least(${conversations.lastSequence}, ${sequence})`;

  const [conversation] = await db
    .update(conversations)
    .set({ lastReadSequence: readSequence })
    .where(
      and(
        eq(conversations.jobId, jobId),
        eq(conversations.userId, readerId),
        lt(conversations.lastReadSequence, readSequence),
      ),
    )
    .returning();

  return conversation;
}
