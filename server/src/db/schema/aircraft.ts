import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { qualification } from "./mechanics.ts";
import { createTailNumberKey } from "../tail-number-key.ts";
import { operatorAccounts } from "./accounts.ts";

/** An operator's saved aircraft. Its jobs are those with the same operator and `aircraftKey`. */
export const aircraft = pgTable(
  "aircraft",
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    tailNumber: text().notNull(),
    aircraftKey: text()
      .notNull()
      .generatedAlwaysAs(createTailNumberKey(sql`tail_number`)),
    aircraftType: text(),
    /** True once the operator has set the type on the aircraft itself. A posted job then no longer replaces it. */
    isTypeEdited: boolean().notNull().default(false),
    requiredQualifications: qualification().array().notNull().default([]),
    /** As `isTypeEdited`, for `requiredQualifications`. */
    areRequirementsEdited: boolean().notNull().default(false),
    /** When it was added, or when its latest job was posted. */
    lastUsedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("aircraft_tail_number_key").on(
      table.operatorId,
      table.aircraftKey,
    ),
    index("aircraft_last_used_index").on(
      table.operatorId,
      table.lastUsedAt,
      table.id,
    ),
  ],
);

export type AircraftRow = typeof aircraft.$inferSelect;
