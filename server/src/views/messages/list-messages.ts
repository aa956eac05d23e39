import {
  and,
  asc,
  desc,
  eq,
  gt,
  lt,
  type BinaryOperator,
  type SQL,
} from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import type { Actor } from "../../actor.ts";
import { getJobAsParty } from "../../services/jobs/get-job-state.ts";
import type { MessagePage } from "./schemas.ts";
import {
  conversations,
  MAX_SEQUENCE,
  messages,
} from "../../db/schema/messages.ts";

interface MessageListQuery {
  cursor?: number;
  afterSequence?: number;
  limit: number;
}

function defineMessageListQuery(
  statementName: string,
  compareSequence: BinaryOperator,
  order: SQL,
) {
  return definePreparedQuery(
    (
      db,
      placeholder: PlaceholderFactory<{
        jobId: string;
        sequence: number;
        rowLimit: number;
      }>,
    ) =>
      db
        .select()
        .from(messages)
        .where(
          and(
            eq(messages.jobId, placeholder("jobId")),
            compareSequence(messages.sequence, placeholder("sequence")),
          ),
        )
        .orderBy(order)
        .limit(placeholder("rowLimit"))
        .prepare(statementName),
  );
}

const earlierMessagesQuery = defineMessageListQuery(
  "list_earlier_messages",
  lt,
  desc(messages.sequence),
);

const laterMessagesQuery = defineMessageListQuery(
  "list_later_messages",
  gt,
  asc(messages.sequence),
);

const readPositionsQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({
        userId: conversations.userId,
        sequence: conversations.lastReadSequence,
      })
      .from(conversations)
      .where(eq(conversations.jobId, placeholder("jobId")))
      .prepare("list_read_positions"),
);

/** A chat has no read positions until its first message. */
function getHighestSequence(positions: { sequence: number }[]): number {
  return Math.max(0, ...positions.map((position) => position.sequence));
}

/** The cursor is a sequence, because timestamps do not order messages that were sent at the same time. */
export async function listMessages(
  db: Database,
  viewer: Actor,
  jobId: string,
  { cursor, afterSequence, limit }: MessageListQuery,
): Promise<MessagePage> {
  await getJobAsParty(db, jobId, viewer);

  const query =
    afterSequence === undefined ? earlierMessagesQuery : laterMessagesQuery;
  const rows = await query(db).execute({
    jobId,
    sequence: cursor ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  const positions = await readPositionsQuery(db).execute({ jobId });

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > limit ? String(lastItem.sequence) : null,
    readSequence: getHighestSequence(
      positions.filter(({ userId }) => userId === viewer.id),
    ),
    otherPartyReadSequence: getHighestSequence(
      positions.filter(({ userId }) => userId !== viewer.id),
    ),
  };
}
