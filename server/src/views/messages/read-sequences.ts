import type { Actor } from "../../actor.ts";
import type { ReadPositionRow } from "../../db/schema/messages.ts";
import type { MessagePage } from "./schemas.ts";

function isMechanicPosition({ userId, mechanicId }: ReadPositionRow): boolean {
  return userId === mechanicId;
}

/** An account has read as far as its furthest member. */
export function getReadSequences(
  positions: ReadPositionRow[],
  viewer: Actor,
): Pick<MessagePage, "readSequence" | "otherPartyReadSequence"> {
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
