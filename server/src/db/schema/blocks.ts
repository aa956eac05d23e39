import { index, pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { operatorAccounts } from "./accounts.ts";
import { users } from "./users.ts";

export const blockingParty = pgEnum("blocking_party", ["operator", "mechanic"]);

/** A row from either party makes the mechanic ineligible for the account's jobs. Each party deletes only its own. */
export const blocks = pgTable(
  "blocks",
  {
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    blockedBy: blockingParty().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({
      columns: [table.operatorId, table.mechanicId, table.blockedBy],
    }),
    index("blocks_mechanic_index").on(table.mechanicId),
  ],
);

export type BlockRow = typeof blocks.$inferSelect;
