import { pgTable, text } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { airports } from "./airports.ts";

/** The latest imported observation of each airport. */
export const weatherObservations = pgTable("weather_observations", {
  airportIcao: text()
    .primaryKey()
    .references(() => airports.icao),
  observedAt: createTimestampColumn().notNull(),
  summary: text().notNull(),
  metar: text().notNull(),
});
