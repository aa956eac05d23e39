import { sql } from "drizzle-orm";
import { getFirstRow } from "../../db/database.ts";
import type { RequestKey } from "../../db/idempotency.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  conversations,
  messages,
  type ConversationKey,
  type MessageRow,
} from "../../db/schema/messages.ts";
import type { Transaction } from "../../db/transaction.ts";
import { clampWrittenTime } from "../../domain/messages/written-time.ts";
import type { SendMessageInput } from "./schemas.ts";

interface NewMessage {
  key: ConversationKey;
  senderId: string;
  input: SendMessageInput;
  requestKey: RequestKey;
}

/** The first message creates the conversation. It keeps the counter, so a deleted message's sequence is not reused. */
async function allocateSequence(
  { db, now }: Transaction,
  job: JobRow,
  key: ConversationKey,
): Promise<number> {
  const rows = await db
    .insert(conversations)
    .values({
      ...key,
      operatorId: job.operatorId,
      lastSequence: 1,
      lastMessageAt: now,
    })
    .onConflictDoUpdate({
      target: [conversations.jobId, conversations.mechanicId],
      set: {
        lastSequence: sql`${conversations.lastSequence} + 1`,
        lastMessageAt: now,
      },
    })
    .returning({ lastSequence: conversations.lastSequence });

  return getFirstRow(rows).lastSequence;
}

export async function insertMessage(
  transaction: Transaction,
  job: JobRow,
  { key, senderId, input, requestKey }: NewMessage,
): Promise<MessageRow> {
  const { db, now } = transaction;
  const sequence = await allocateSequence(transaction, job, key);

  return getFirstRow(
    await db
      .insert(messages)
      .values({
        ...key,
        ...requestKey,
        senderId,
        sequence,
        text: input.text,
        photoKey: input.photoKey,
        writtenAt: clampWrittenTime(input.writtenAt, job.createdAt, now),
        sentAt: now,
      })
      .returning(),
  );
}
