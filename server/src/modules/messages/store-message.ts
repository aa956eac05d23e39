import { getTableColumns, sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../../db/database.ts";
import { packColumns } from "../../db/packed-columns.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createUnauthenticatedError } from "../../services/auth/authenticate-user.ts";
import { selectActiveUser } from "../../services/users/queries.ts";
import {
  conversations,
  messages,
  type MessageRow,
} from "../../db/schema/messages.ts";

const jobId = sql.placeholder("jobId");
const senderId = sql.placeholder("senderId");
const sentAt = sql.placeholder("sentAt");

// The sequence continues from `conversations`, so that of a deleted message is never reused. Every
// part of the statement reads the same snapshot, so each use of this subquery has the same value.
const nextSequence = sql`(
  select coalesce(max(${conversations.lastSequence}), 0) + 1
  from ${conversations} where ${conversations.jobId} = ${jobId}
)`;

function createConversationsUpsert(db: Database) {
  const values = { jobId, lastSequence: nextSequence, lastMessageAt: sentAt };

  return db
    .insert(conversations)
    .values([
      { ...values, userId: senderId, lastReadSequence: nextSequence },
      {
        ...values,
        userId: sql.placeholder("recipientId"),
        lastReadSequence: 0,
      },
    ])
    .onConflictDoUpdate({
      target: [conversations.jobId, conversations.userId],
      set: {
        lastSequence: sql`excluded.last_sequence`,
        lastMessageAt: sql`excluded.last_message_at`,
        // A message can come from the offline outbox, so sending does not mark earlier messages read.
        lastReadSequence: sql`case
          when ${conversations.userId} = ${senderId} and ${conversations.lastReadSequence} = ${conversations.lastSequence}
          then excluded.last_sequence
          else ${conversations.lastReadSequence}
        end`,
      },
    });
}

const storeMessageQuery = definePreparedQuery((db) =>
  db
    .with(db.$with("updated_conversations").as(createConversationsUpsert(db)))
    .insert(messages)
    .values({
      jobId,
      senderId,
      clientId: sql.placeholder("clientId"),
      requestHash: sql.placeholder("requestHash"),
      sequence: nextSequence,
      text: sql.placeholder("text"),
      photoKey: sql.placeholder("photoKey"),
      sentAt,
    })
    .returning({
      message: packColumns(getTableColumns(messages)),
      // Account deletion updates each of the sender's jobs, so the job's lock serializes the two.
      isSenderActive: sql<boolean>`exists (${selectActiveUser(senderId)})`,
    })
    .prepare("store_message"),
);

/** Call it under the job's lock. Throws if the sender has already used `clientId` in this job. */
export async function storeMessage(
  db: Database,
  values: Omit<MessageRow, "id" | "sequence">,
  recipientId: string,
): Promise<MessageRow> {
  const { message, isSenderActive } = getFirstRow(
    await storeMessageQuery(db).execute({ recipientId, ...values }),
  );
  if (!isSenderActive) {
    throw createUnauthenticatedError();
  }

  return message;
}
