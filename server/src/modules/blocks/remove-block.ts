import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { createBlockKey, hasBlockKey } from "./block-key.ts";

/** The other party's block, if there is one, stays. */
export async function removeBlock(
  db: Database,
  actor: Actor,
  blockedId: string,
): Promise<void> {
  await db.delete(blocks).where(hasBlockKey(createBlockKey(actor, blockedId)));
}
