import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  MAX_SEQUENCE,
  type ConversationRow,
} from "../../db/schema/messages.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";
import { listParticipantIds } from "../../services/jobs/get-participant-ids.ts";
import { advanceReadPosition } from "./conversations.ts";
import { markMessageNotificationRead } from "./message-notification.ts";

async function emitReadPosition(
  { db, emitAfterCommit }: Transaction,
  { jobId, userId, lastReadSequence }: ConversationRow,
): Promise<void> {
  emitAfterCommit(await listParticipantIds(db, jobId), "message:read", {
    jobId,
    readerId: userId,
    sequence: lastReadSequence,
  });
}

export function markChatRead(
  context: ServerContext,
  reader: Actor,
  jobId: string,
  sequence: number = MAX_SEQUENCE,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    await getJobAsParty(db, jobId, reader);

    const conversation = await advanceReadPosition(
      db,
      jobId,
      reader.id,
      sequence,
    );
    if (!conversation) {
      return;
    }

    await emitReadPosition(transaction, conversation);
    if (conversation.lastReadSequence === conversation.lastSequence) {
      await markMessageNotificationRead(transaction, reader.id, jobId);
    }
  });
}
