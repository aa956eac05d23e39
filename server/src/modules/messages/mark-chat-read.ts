import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import { runInTransaction } from "../../db/transaction.ts";
import type { Actor } from "../../actor.ts";
import { markMessageNotificationRead } from "../../services/notifications/message-notification.ts";
import { assertChatAccess } from "./chat-access.ts";
import { MAX_SEQUENCE } from "../../views/messages/schemas.ts";
import { conversations } from "../../db/schema/messages.ts";

const advanceReadSequenceQuery = definePreparedQuery((db) =>
  db
    .update(conversations)
    .set({
      lastReadSequence: sql`greatest(
        ${conversations.lastReadSequence},
        least(${conversations.lastSequence}, ${sql.placeholder("sequence")})
      )`,
    })
    .where(
      and(
        eq(conversations.jobId, sql.placeholder("jobId")),
        eq(conversations.userId, sql.placeholder("userId")),
      ),
    )
    .returning()
    .prepare("advance_read_sequence"),
);

export function markChatRead(
  context: ServerContext,
  reader: Actor,
  jobId: string,
  sequence: number = MAX_SEQUENCE,
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    await assertChatAccess(transaction.db, jobId, reader);

    const [conversation] = await advanceReadSequenceQuery(
      transaction.db,
    ).execute({ jobId, userId: reader.id, sequence });

    if (
      conversation &&
      conversation.lastReadSequence === conversation.lastSequence
    ) {
      await markMessageNotificationRead(transaction, reader.id, jobId);
    }
  });
}
