import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import {
  readPositions,
  type ConversationKey,
  type ReadPositionRow,
} from "../../db/schema/messages.ts";
import { isInConversation } from "../../services/messages/conversation-conditions.ts";
import type { MessagePage } from "./schemas.ts";

const readPositionsQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<ConversationKey>) =>
    db
      .select()
      .from(readPositions)
      .where(
        isInConversation(readPositions, {
          jobId: placeholder("jobId"),
          mechanicId: placeholder("mechanicId"),
        }),
      )
      .prepare("list_read_positions"),
);

function isMechanicPosition({ userId, mechanicId }: ReadPositionRow): boolean {
  return userId === mechanicId;
}

/** An account has read as far as its furthest member. A conversation has no positions until its first message. */
export async function getReadPositions(
  db: Database,
  viewer: Actor,
  key: ConversationKey,
): Promise<Pick<MessagePage, "readSequence" | "otherPartyReadSequence">> {
  const positions = await readPositionsQuery(db).execute(key);
  const ownPosition = positions.find(({ userId }) => userId === viewer.id);
  const otherPartyPositions = positions.filter(
    (position) => isMechanicPosition(position) !== (viewer.role === "mechanic"),
  );
  const lastSequence = Math.max(0, ...positions.map((row) => row.lastSequence));

  return {
    // A member who joined after the last message has nothing unread.
    readSequence: ownPosition ? ownPosition.lastReadSequence : lastSequence,
    otherPartyReadSequence: Math.max(
      0,
      ...otherPartyPositions.map((row) => row.lastReadSequence),
    ),
  };
}
