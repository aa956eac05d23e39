import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  MAX_SEQUENCE,
  type ReadPositionRow,
} from "../../db/schema/messages.ts";
import { runInTransaction, type Transaction } from "../../db/transaction.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import { findConversationKey } from "../../services/messages/find-conversation-key.ts";
import { getConversationMembers } from "../../services/messages/get-conversation-members.ts";
import { markMessageNotificationRead } from "./message-notification.ts";
import { advanceReadPosition } from "./read-positions.ts";
import type { MarkChatReadInput } from "./schemas.ts";

/** To the reader's own devices and to the other party. A teammate's read changes nothing for an operator. */
async function emitReadPosition(
  { db, emitAfterCommit }: Transaction,
  job: JobRow,
  { mechanicId, userId, lastReadSequence }: ReadPositionRow,
): Promise<void> {
  const { operatorIds, mechanicIds } = await getConversationMembers(
    db,
    job.operatorId,
    mechanicId,
  );
  const otherPartyIds = userId === mechanicId ? operatorIds : mechanicIds;

  emitAfterCommit([userId, ...otherPartyIds], "message:read", {
    jobId: job.id,
    mechanicId,
    readerId: userId,
    sequence: lastReadSequence,
  });
}

export function markChatRead(
  context: ServerContext,
  actor: Actor,
  jobId: string,
  { mechanicId, sequence = MAX_SEQUENCE }: MarkChatReadInput,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const job = await getJobState(db, jobId);
    const key = await findConversationKey(db, { job, actor, mechanicId, now });

    const position =
      key && (await advanceReadPosition(db, key, actor.id, sequence));
    if (!position) {
      return;
    }

    await emitReadPosition(transaction, job, position);
    if (position.lastReadSequence === position.lastSequence) {
      await markMessageNotificationRead(transaction, actor.id, position);
    }
  });
}
