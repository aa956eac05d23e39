import { z } from "zod";
import { airportKind, airports } from "../../db/schema/airports.ts";

export const airportSchema = z
  .object({
    icao: z.string().describe("The airport's key, in requests too"),
    displayCode: z.string(),
    kind: z.enum(airportKind.enumValues),
    name: z.string(),
    city: z.string(),
    region: z.string(),
    timeZone: z.string(),
  })
  .meta({ id: "Airport" });

export type Airport = z.output<typeof airportSchema>;

/** Selects an `Airport` from a query that joins `airports`. */
export const airportSelection = {
  icao: airports.icao,
  displayCode: airports.displayCode,
  kind: airports.kind,
  name: airports.name,
  city: airports.city,
  region: airports.region,
  timeZone: airports.timeZone,
};
