import {
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  text,
} from "drizzle-orm/pg-core";

export const airportKind = pgEnum("airport_kind", [
  "airport",
  "heliport",
  "seaplane_base",
]);

export const airports = pgTable(
  "airports",
  {
    icao: text().primaryKey(),
    formerIcao: text().unique("airports_former_icao_key"),
    /** The code that pilots use: the FAA code where the ICAO form is unofficial (1V6 for K1V6). */
    displayCode: text().notNull(),
    /** The FAA, IATA and former ICAO codes. */
    otherCodes: text().array().notNull().default([]),
    kind: airportKind().notNull().default("airport"),
    name: text().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    timeZone: text().notNull(),
  },
  (table) => [index("airports_display_code_index").on(table.displayCode)],
);

export type AirportRow = typeof airports.$inferSelect;
