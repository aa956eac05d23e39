import { getTableColumns, sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { createUnauthenticatedError } from "../auth/authenticate-user.ts";
import { selectActiveUser } from "../users/queries.ts";
import { conversations, messages, type MessageRow } from "./tables.ts";

const jobIdPlaceholder = sql.placeholder("jobId");

// The sequence continues from `conversations`, so that of a deleted message is never reused.
const insertMessageQuery = definePreparedQuery((db) =>
  db
    .insert(messages)
    .values({
      jobId: jobIdPlaceholder,
      senderId: sql.placeholder("senderId"),
      clientId: sql.placeholder("clientId"),
      requestHash: sql.placeholder("requestHash"),
      sequence: sql`(
        select coalesce(max(${conversations.lastSequence}), 0) + 1
        from ${conversations} where ${conversations.jobId} = ${jobIdPlaceholder}
      )`,
      text: sql.placeholder("text"),
      photoKey: sql.placeholder("photoKey"),
      sentAt: sql.placeholder("sentAt"),
    })
    .onConflictDoNothing({
      target: [messages.senderId, messages.jobId, messages.clientId],
    })
    .returning({
      ...getTableColumns(messages),
      // Account deletion updates each of the sender's jobs, so the job's lock serializes the two.
      isSenderActive: sql<boolean>`exists (${selectActiveUser(sql.placeholder("senderId"))})`,
    })
    .prepare("insert_message"),
);

const upsertConversationsQuery = definePreparedQuery((db) => {
  const senderId = sql.placeholder("senderId");
  const sequence = sql.placeholder("sequence");
  const values = {
    jobId: jobIdPlaceholder,
    lastSequence: sequence,
    lastMessageAt: sql.placeholder("sentAt"),
  };

  return db
    .insert(conversations)
    .values([
      { ...values, userId: senderId, lastReadSequence: sequence },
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
    })
    .prepare("upsert_conversations");
});

/** Call it under the job's lock. Returns undefined if the sender has already used `clientId` in this job. */
export async function storeMessage(
  db: Database,
  values: Omit<MessageRow, "id" | "sequence">,
  recipientId: string,
): Promise<MessageRow | undefined> {
  const [message] = await insertMessageQuery(db).execute(values);
  if (!message) {
    return undefined;
  }
  if (!message.isSenderActive) {
    throw createUnauthenticatedError();
  }

  await upsertConversationsQuery(db).execute({ ...message, recipientId });

  return message;
}
