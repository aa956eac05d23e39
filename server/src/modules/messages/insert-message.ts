import type { Actor } from "../../actor.ts";
import { getFirstRow } from "../../db/database.ts";
import type { RequestKey } from "../../db/idempotency.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { messages, type MessageRow } from "../../db/schema/messages.ts";
import type { Transaction } from "../../db/transaction.ts";
import { clampWrittenTime } from "../../domain/messages/written-time.ts";
import { getNextSequence } from "./conversations.ts";
import type { SendMessageInput } from "./schemas.ts";

/** Call it under the job's lock. */
export async function insertMessage(
  { db, now }: Transaction,
  job: JobRow,
  sender: Actor,
  { text, photoKey, writtenAt }: SendMessageInput,
  requestKey: RequestKey,
): Promise<MessageRow> {
  const sequence = await getNextSequence(db, job.id);

  return getFirstRow(
    await db
      .insert(messages)
      .values({
        ...requestKey,
        jobId: job.id,
        senderId: sender.id,
        sequence,
        text,
        photoKey,
        writtenAt: clampWrittenTime(
          writtenAt,
          job.matchedAt ?? job.createdAt,
          now,
        ),
        sentAt: now,
      })
      .returning(),
  );
}
