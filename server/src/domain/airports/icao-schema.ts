import { z } from "zod";

export const UNKNOWN_AIRPORT_MESSAGE = "Pick an airport from the list";

/** An ICAO or FAA code, or an identifier such as US-1413 for a heliport that has neither. */
export const icaoSchema = z
  .string(UNKNOWN_AIRPORT_MESSAGE)
  .trim()
  .toUpperCase()
  .regex(/^([A-Z0-9]{3,4}|US-\d{1,6})$/, UNKNOWN_AIRPORT_MESSAGE);

export const icaoParamsSchema = z.object({ icao: icaoSchema });
