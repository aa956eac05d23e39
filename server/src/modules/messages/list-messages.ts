import { and, asc, desc, eq, gt, lt, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { rowLimitPlaceholder, type Page } from "../../db/pagination.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import type { Actor } from "../../actor.ts";
import { assertChatAccess } from "./chat-access.ts";
import {
  MAX_SEQUENCE,
  type Message,
  type MessageListQuery,
} from "../../views/messages/schemas.ts";
import { messages } from "../../db/schema/messages.ts";

function defineMessageListQuery(
  statementName: string,
  condition: SQL,
  order: SQL,
) {
  return definePreparedQuery((db) =>
    db
      .select()
      .from(messages)
      .where(and(eq(messages.jobId, sql.placeholder("jobId")), condition))
      .orderBy(order)
      .limit(rowLimitPlaceholder)
      .prepare(statementName),
  );
}

const earlierMessagesQuery = defineMessageListQuery(
  "list_earlier_messages",
  lt(messages.sequence, sql.placeholder("sequence")),
  desc(messages.sequence),
);

const laterMessagesQuery = defineMessageListQuery(
  "list_later_messages",
  gt(messages.sequence, sql.placeholder("sequence")),
  asc(messages.sequence),
);

/** The cursor is a sequence, because timestamps do not order messages that were sent at the same time. */
export async function listMessages(
  db: Database,
  viewer: Actor,
  jobId: string,
  { cursor, afterSequence, limit }: MessageListQuery,
): Promise<Page<Message>> {
  await assertChatAccess(db, jobId, viewer);

  const query =
    afterSequence === undefined ? earlierMessagesQuery : laterMessagesQuery;
  const rows = await query(db).execute({
    jobId,
    sequence: cursor ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > limit ? String(lastItem.sequence) : null,
  };
}
