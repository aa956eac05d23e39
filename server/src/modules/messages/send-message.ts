import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { createConflictError } from "../../errors.ts";
import { createIdempotently, hashRequest } from "../../utils/idempotency.ts";
import type { Actor } from "../../actor.ts";
import { isChatWritable } from "../../domain/jobs/chat-window.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { lockChat } from "./chat-access.ts";
import { publishMessage } from "./publish-message.ts";
import type {
  Message,
  SendMessageInput,
} from "../../views/messages/schemas.ts";
import { storeMessage } from "./store-message.ts";
import { messages, type MessageRow } from "../../db/schema/messages.ts";

const storedMessageQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(messages)
    .where(
      and(
        eq(messages.senderId, sql.placeholder("senderId")),
        eq(messages.jobId, sql.placeholder("jobId")),
        eq(messages.clientId, sql.placeholder("clientId")),
      ),
    )
    .prepare("find_message_by_client_id"),
);

function createMessage(
  context: ServerContext,
  sender: Actor,
  input: SendMessageInput,
  requestHash: string,
): Promise<MessageRow> {
  return runInTransaction(context, async (transaction) => {
    const { db, client, now } = transaction;

    const chat = await lockChat(db, input.jobId, sender);
    if (!isChatWritable(chat.job, chat.hasDeletedParty, now)) {
      throw createConflictError(
        "chat_read_only",
        "This chat is closed to new messages",
        `chat of job ${input.jobId} is read-only in status ${chat.job.status}`,
      );
    }

    await context.rateLimiter.consumeQuota(
      "messagesPerUser",
      sender.id,
      client,
    );

    const message = await storeMessage(
      db,
      { senderId: sender.id, requestHash, sentAt: now, ...input },
      chat.otherParty.id,
    );
    if (message.photoKey !== null) {
      await attachPhotos(db, {
        uploaderId: sender.id,
        photoKeys: [message.photoKey],
        purpose: "message",
        field: "photoKey",
      });
    }

    await publishMessage(transaction, chat, message);
    return message;
  });
}

/** A repeat returns the stored message, even over the rate limit or after the chat has closed. */
export function sendMessage(
  context: ServerContext,
  sender: Actor,
  input: SendMessageInput,
): Promise<Message> {
  const requestHash = hashRequest(input);

  return createIdempotently(
    requestHash,
    () => createMessage(context, sender, input, requestHash),
    () =>
      storedMessageQuery(context.db).execute({ senderId: sender.id, ...input }),
  );
}
