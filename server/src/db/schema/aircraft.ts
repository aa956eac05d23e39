import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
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
    /** True once the operator has set the type on the aircraft itself. A posted job then no longer replaces it. */
    isTypeEdited: boolean().notNull().default(false),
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

export type AircraftRow = typeof aircraft.$inferSelect;
