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

export type Airport = z.output<typeof airportSchema>;
