import { z } from "zod";
import { defineRoute } from "../../http/define-route.ts";
import {
  qualificationListSchema,
  qualificationSchema,
} from "../../domain/mechanics/qualification-schemas.ts";
import { getCoverage } from "../../views/airports/get-coverage.ts";
import { listRecentAirports } from "../../views/airports/list-recent-airports.ts";
import {
  coverageSchema,
  recentAirportsSchema,
} from "../../views/airports/schemas.ts";
import { icaoParamsSchema } from "../../domain/airports/icao-schema.ts";

// Express parses a parameter that occurs once as a string, and a repeated one as an array.
const coverageQuerySchema = z.object({
  requiredQualifications: qualificationListSchema
    .or(qualificationSchema)
    .default([])
    .transform((value) => [value].flat())
    .describe("Repeat the parameter for each qualification"),
});

export const airportRoutes = [
  defineRoute({
    operationId: "listRecentAirports",
    summary: "List the airports of the operator's latest jobs, newest first",
    method: "get",
    path: "/airports/recent",
    roles: ["operator"],
    request: {},
    response: recentAirportsSchema,
    handle: ({ context, user }) => listRecentAirports(context, user),
  }),

  defineRoute({
    operationId: "getAirportCoverage",
    summary: "Count the mechanics who would be alerted to a job at the airport",
    method: "get",
    path: "/airports/{icao}/coverage",
    roles: ["operator", "dispatcher"],
    request: { params: icaoParamsSchema, query: coverageQuerySchema },
    response: coverageSchema,
    handle: ({ context, user, params, query }) =>
      getCoverage(context, user, params.icao, query.requiredQualifications),
  }),
];
