import type { Transaction } from "../../db/transaction.ts";
import { createExcerpt } from "../../utils/format.ts";
import { isJobParty } from "../../domain/jobs/job-access.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { notifyUsers } from "../../services/notifications/notify-users.ts";
import type { Chat } from "./chat-access.ts";
import { messageSchema } from "../../views/messages/schemas.ts";
import type { MessageRow } from "../../db/schema/messages.ts";

/** Emits `message:new` to the parties and notifies the recipient. `chat` is the sender's view. */
export async function publishMessage(
  transaction: Transaction,
  chat: Chat,
  message: MessageRow,
): Promise<void> {
  const { job, mechanicStatus, actorName, otherParty } = chat;
  const event = messageSchema.parse(message);

  if (!isJobParty(job, mechanicStatus, otherParty)) {
    transaction.emitAfterCommit([message.senderId], "message:new", event);
    return;
  }

  transaction.emitAfterCommit(
    [message.senderId, otherParty.id],
    "message:new",
    event,
  );

  await notifyUsers(transaction, [otherParty.id], {
    type: "message",
    jobId: job.id,
    sourceUserId: message.senderId,
    title: `${actorName}: ${formatJobLabel(job)}`,
    body: message.text === null ? "Sent a photo" : createExcerpt(message.text),
  });
}
