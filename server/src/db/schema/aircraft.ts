import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { operatorAccounts } from "./accounts.ts";

/** An operator's saved aircraft. Its jobs are those with the same operator and tail number. */
export const aircraft = pgTable(
  "aircraft",
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    tailNumber: text().notNull(),
    aircraftType: text(),
    /** When it was added, or when its latest job was posted. */
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("aircraft_tail_number_key").on(
      table.operatorId,
      table.tailNumber,
    ),
    index("aircraft_last_used_index").on(
      table.operatorId,
      table.lastUsedAt,
      table.id,
    ),
  ],
);
