import { and, desc, eq } from "drizzle-orm";
import { z } from "zod";
import type { Actor } from "../../actor.ts";
import type { Database } from "../../db/database.ts";
import { operatorAccounts } from "../../db/schema/accounts.ts";
import { blocks } from "../../db/schema/blocks.ts";
import { users } from "../../db/schema/users.ts";
import {
  selectAccountName,
  selectPrimaryMemberId,
} from "../../services/accounts/account-members.ts";

const blockSchema = z
  .object({
    id: z.string().describe("The blocked mechanic or operator account"),
    name: z.string(),
    createdAt: z.date(),
  })
  .meta({ id: "Block" });

export const blockListSchema = z
  .object({ items: z.array(blockSchema).describe("Newest first") })
  .meta({ id: "BlockList" });

type Block = z.output<typeof blockSchema>;

function listBlockedMechanics(
  db: Database,
  accountId: string,
): Promise<Block[]> {
  return db
    .select({
      id: users.id,
      name: users.displayName,
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.mechanicId))
    .where(
      and(eq(blocks.operatorId, accountId), eq(blocks.blockedBy, "operator")),
    )
    .orderBy(desc(blocks.createdAt));
}

function listBlockedAccounts(
  db: Database,
  mechanicId: string,
): Promise<Block[]> {
  return db
    .select({
      id: operatorAccounts.id,
      name: selectAccountName(users),
      createdAt: blocks.createdAt,
    })
    .from(blocks)
    .innerJoin(operatorAccounts, eq(operatorAccounts.id, blocks.operatorId))
    .innerJoin(users, eq(users.id, selectPrimaryMemberId(blocks.operatorId)))
    .where(
      and(eq(blocks.mechanicId, mechanicId), eq(blocks.blockedBy, "mechanic")),
    )
    .orderBy(desc(blocks.createdAt));
}

/** Never includes the other party's blocks on `viewer`. */
export async function listBlocks(
  db: Database,
  { id, accountId }: Actor,
): Promise<{ items: Block[] }> {
  return {
    items:
      accountId === null
        ? await listBlockedAccounts(db, id)
        : await listBlockedMechanics(db, accountId),
  };
}
