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
import type { Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  MAX_SEQUENCE,
  messages,
  type ConversationKey,
} from "../../db/schema/messages.ts";
import { users } from "../../db/schema/users.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import { findConversationKey } from "../../services/messages/find-conversation-key.ts";
import { getConversationJob } from "./get-conversation-job.ts";
import { messageSelection } from "./get-message.ts";
import { getReadPositions } from "./get-read-positions.ts";
import type { MessagePage } from "./schemas.ts";

interface MessageListQuery {
  mechanicId?: string;
  cursor?: number;
  afterSequence?: number;
  limit: number;
}

const EMPTY_PAGE: MessagePage = {
  items: [],
  nextCursor: null,
  readSequence: 0,
  otherPartyReadSequence: 0,
  isTeamChat: false,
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
        .select(messageSelection)
        .from(messages)
        .innerJoin(users, eq(users.id, messages.senderId))
        .where(
          and(
            isInConversation(messages, {
              jobId: placeholder("jobId"),
              mechanicId: placeholder("mechanicId"),
            }),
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
    return EMPTY_PAGE;
  }

  const query =
    afterSequence === undefined ? earlierMessagesQuery : laterMessagesQuery;
  const rows = await query(db).execute({
    ...key,
    sequence: cursor ?? afterSequence ?? MAX_SEQUENCE,
    rowLimit: limit + 1,
  });
  const positions = await getReadPositions(db, actor, key);

  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  return {
    items,
    nextCursor:
      lastItem && rows.length > limit ? String(lastItem.sequence) : null,
    ...positions,
    isTeamChat: job.hasTeam,
  };
}
