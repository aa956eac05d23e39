import { z } from "zod";
import { airportSchema } from "./airport-view.ts";

export const recentAirportsSchema = z
  .object({ items: z.array(airportSchema) })
  .meta({ id: "RecentAirports" });

export const coverageSchema = z
  .object({ mechanicCount: z.int() })
  .meta({ id: "Coverage" });

export type RecentAirports = z.output<typeof recentAirportsSchema>;
export type Coverage = z.output<typeof coverageSchema>;
