import { and, eq } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import {
  createRequestKey,
  findRepeatedRowId,
  type RequestKey,
} from "../../db/idempotency.ts";
import { messages, type ConversationKey } from "../../db/schema/messages.ts";
import { runInTransaction } from "../../db/transaction.ts";
import { getStatusRefusal } from "../../domain/jobs/action-checks.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { createConflictError } from "../../errors.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import {
  findConversationKey,
  type ConversationRequest,
} from "../../services/messages/find-conversation-key.ts";
import { attachPhotos } from "../../services/photos/attach-photos.ts";
import { lockActiveUser } from "../../services/users/lock-user.ts";
import { getMessage } from "../../views/messages/get-message.ts";
import type { Message } from "../../views/messages/schemas.ts";
import { assertConversationWritable } from "./assert-conversation-writable.ts";
import { deliverMessage } from "./deliver-message.ts";
import { insertMessage } from "./insert-message.ts";
import type { SendMessageInput } from "./schemas.ts";

/** Omits `writtenAt`, which a phone can correct between two copies of a message, and `mechanicId`, which has a default. */
function createMessageKey({
  jobId,
  clientId,
  text,
  photoKey,
}: SendMessageInput): RequestKey {
  return createRequestKey(clientId, { jobId, clientId, text, photoKey });
}

async function getConversationKey(
  db: Database,
  request: ConversationRequest,
): Promise<ConversationKey> {
  const key = await findConversationKey(db, request);
  if (key === null) {
    const { job, now } = request;
    const { code, title } = getStatusRefusal(getEffectiveStatus(job, now));
    throw createConflictError(
      code,
      title,
      `job ${job.id} has no mechanic, and the message has no mechanicId`,
    );
  }

  return key;
}

/** Throws 409 if the sender used the `clientId` in another conversation of the job. */
async function findRepeatedMessage(
  db: Database,
  sender: Actor,
  { jobId, mechanicId }: ConversationKey,
  requestKey: RequestKey,
): Promise<Message | undefined> {
  const scope = and(
    eq(messages.senderId, sender.id),
    eq(messages.jobId, jobId),
  );
  const messageId = await findRepeatedRowId(db, messages, scope, requestKey);
  if (messageId === undefined) {
    return undefined;
  }

  const message = await getMessage(db, messageId);
  if (message.mechanicId !== mechanicId) {
    throw createConflictError(
      "client_id_reused",
      "This was already sent to another mechanic",
      `message ${messageId} has clientId ${requestKey.clientId} and a different mechanicId`,
    );
  }
  return message;
}

/** A repeat returns the stored message, even over the rate limit or after the chat has closed. */
export async function sendMessage(
  context: ServerContext,
  actor: Actor,
  input: SendMessageInput,
): Promise<Message> {
  const { jobId, mechanicId } = input;
  const requestKey = createMessageKey(input);

  return runInTransaction(context, async (transaction) => {
    const { db, client, now } = transaction;
    const sender = await lockActiveUser(db, actor.id);
    const job = await lockJob(db, jobId);
    const key = await getConversationKey(db, { job, actor, mechanicId, now });

    const repeated = await findRepeatedMessage(db, actor, key, requestKey);
    if (repeated) {
      return repeated;
    }

    await assertConversationWritable(transaction, job, actor, key);
    await context.rateLimiter.consumeQuota("messagesPerUser", actor.id, client);

    const row = await insertMessage(transaction, job, {
      key,
      senderId: actor.id,
      input,
      requestKey,
    });
    await attachPhotos(db, {
      uploaderId: actor.id,
      photoKeys: row.photoKey === null ? [] : [row.photoKey],
      purpose: "message",
      field: "photoKey",
    });

    const message = { ...row, senderName: sender.displayName };
    await deliverMessage(transaction, job, message);
    return message;
  });
}
