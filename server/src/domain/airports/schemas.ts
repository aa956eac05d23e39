import { z } from "zod";

export const UNKNOWN_AIRPORT_MESSAGE = "Pick an airport from the list";

export const icaoSchema = z
  .string(UNKNOWN_AIRPORT_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^[A-Z0-9]{4}$/, UNKNOWN_AIRPORT_MESSAGE);

export const airportSchema = z
  .object({
    icao: z.string(),
    displayCode: z.string(),
    name: z.string(),
    city: z.string(),
    region: z.string(),
    timeZone: z.string(),
  })
  .meta({ id: "Airport" });

export const icaoParamsSchema = z.object({ icao: icaoSchema });

export const recentAirportsSchema = z
  .object({ items: z.array(airportSchema) })
  .meta({ id: "RecentAirports" });

export const coverageSchema = z
  .object({ mechanicCount: z.int() })
  .meta({ id: "Coverage" });

export type Airport = z.output<typeof airportSchema>;
export type RecentAirports = z.output<typeof recentAirportsSchema>;
export type Coverage = z.output<typeof coverageSchema>;
