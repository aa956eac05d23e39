import {
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  lt,
  sql,
  type BinaryOperator,
  type SQL,
} from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  conversations,
  MAX_SEQUENCE,
  messages,
  readPositions,
  type ConversationKey,
} from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import { findConversationKey } from "../../services/messages/find-conversation-key.ts";
import { packRows } from "../packed-columns.ts";
import { getConversationJob } from "./get-conversation-job.ts";
import { messageSelection } from "./get-message.ts";
import { getReadSequences } from "./read-sequences.ts";
import type { MessagePage } from "./schemas.ts";

interface MessageListQuery {
  mechanicId?: string;
  cursor?: number;
  afterSequence?: number;
  limit: number;
}

const EMPTY_PAGE: Omit<MessagePage, "isTeamChat"> = {
  items: [],
  nextCursor: null,
  readSequence: 0,
  otherPartyReadSequence: 0,
};

function defineMessageListQuery(
  statementName: string,
  compareSequence: BinaryOperator,
  order: SQL,
) {
  return definePreparedQuery(
    (
      db,
      placeholder: PlaceholderFactory<
        ConversationKey & { sequence: number; rowLimit: number }
      >,
    ) =>
      db
        .select({
          rows: packRows(
            messageSelection,
            sql`${messages} join ${users} on ${eq(users.id, messages.senderId)}
              where ${isInConversation(messages, conversations)}
                and ${compareSequence(messages.sequence, placeholder("sequence"))}
              order by ${order} limit ${placeholder("rowLimit")}`,
          ),
          positions: packRows(
            getTableColumns(readPositions),
            sql`${readPositions} where ${isInConversation(readPositions, conversations)}`,
          ),
        })
        .from(conversations)
        .where(
          isInConversation(conversations, {
            jobId: placeholder("jobId"),
            mechanicId: placeholder("mechanicId"),
          }),
        )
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

/** The cursor is a sequence, because timestamps do not order messages that were sent at the same time. */
export async function listMessages(
  { db, clock }: ServerContext,
  actor: Actor,
  jobId: string,
  { mechanicId, cursor, afterSequence, limit }: MessageListQuery,
): Promise<MessagePage> {
  const now = clock.now();
  const job = await getConversationJob(db, jobId);
  const key = await findConversationKey(db, { job, actor, mechanicId, now });
  if (key === null) {
    return { ...EMPTY_PAGE, isTeamChat: false };
  }

  const query =
    afterSequence === undefined ? earlierMessagesQuery : laterMessagesQuery;
  const [conversation] = await query(db).execute({
    ...key,
    sequence: cursor ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  if (!conversation) {
    return { ...EMPTY_PAGE, isTeamChat: job.hasTeam };
  }

  const { rows, positions } = conversation;
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > limit ? String(lastItem.sequence) : null,
    ...getReadSequences(positions, actor),
    isTeamChat: job.hasTeam,
  };
}
