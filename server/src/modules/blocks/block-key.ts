import { and, eq, type SQL } from "drizzle-orm";
import type { Actor } from "../../actor.ts";
import { blocks, type BlockRow } from "../../db/schema/blocks.ts";

export type BlockKey = Omit<BlockRow, "createdAt">;

/** `blockedId` is a mechanic's id for an operator, and an account's id for a mechanic. */
export function createBlockKey(
  { id, accountId }: Actor,
  blockedId: string,
): BlockKey {
  return accountId === null
    ? { blockedBy: "mechanic", mechanicId: id, operatorId: blockedId }
    : { blockedBy: "operator", mechanicId: blockedId, operatorId: accountId };
}

export function hasBlockKey({
  blockedBy,
  mechanicId,
  operatorId,
}: BlockKey): SQL | undefined {
  return and(
    eq(blocks.operatorId, operatorId),
    eq(blocks.mechanicId, mechanicId),
    eq(blocks.blockedBy, blockedBy),
  );
}
