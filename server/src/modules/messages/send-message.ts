import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import { messages } from "../../db/schema/messages.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { assertActionAllowed } from "../../domain/jobs/allowed-actions.ts";
import { listParticipantIds } from "../../services/jobs/get-participant-ids.ts";
import { lockJobAsParty } from "../../services/jobs/lock-job.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getMessage } from "../../views/messages/get-message.ts";
import type { Message } from "../../views/messages/schemas.ts";
import { advanceConversations, markOwnMessageRead } from "./conversations.ts";
import { insertMessage } from "./insert-message.ts";
import { notifyRecipients } from "./message-notification.ts";
import type { SendMessageInput } from "./schemas.ts";

/** Omits `writtenAt`, which a phone can correct between two copies of a message. */
function createMessageKey({
  jobId,
  clientId,
  text,
  photoKey,
}: SendMessageInput): RequestKey {
  return createRequestKey(clientId, { jobId, clientId, text, photoKey });
}

function findRepeatedMessageId(
  db: Database,
  sender: Actor,
  jobId: string,
  requestKey: RequestKey,
): Promise<string | undefined> {
  const scope = and(
    eq(messages.senderId, sender.id),
    eq(messages.jobId, jobId),
  );
  return findRepeatedRowId(db, messages, scope, requestKey);
}

/** A repeat returns the stored message, even over the rate limit or after the chat has closed. */
export async function sendMessage(
  context: ServerContext,
  actor: Actor,
  input: SendMessageInput,
): Promise<Message> {
  const requestKey = createMessageKey(input);

  return runInTransaction(context, async (transaction) => {
    const { db, client, now } = transaction;
    const sender = await lockActiveUser(db, actor.id);
    const job = await lockJobAsParty(db, input.jobId, actor);

    const repeatedId = await findRepeatedMessageId(
      db,
      actor,
      job.id,
      requestKey,
    );
    if (repeatedId !== undefined) {
      return getMessage(db, repeatedId);
    }

    assertActionAllowed("send_message", job, actor, now);
    await context.rateLimiter.consumeQuota("messagesPerUser", actor.id, client);

    const message = await insertMessage(
      transaction,
      job,
      actor,
      input,
      requestKey,
    );
    await attachPhotos(db, {
      uploaderId: actor.id,
      photoKeys: message.photoKey === null ? [] : [message.photoKey],
      purpose: "message",
      field: "photoKey",
    });
    await advanceConversations(db, job, message);
    await markOwnMessageRead(db, message);

    const participantIds = await listParticipantIds(db, job.id);
    transaction.emitAfterCommit(participantIds, "message:new", message);
    await notifyRecipients(transaction, participantIds, {
      job,
      sender,
      message,
    });
    return message;
  });
}
