import { sql } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import {
  calculateDistanceNm,
  createProjectedCircle,
} from "../../src/db/geography.ts";
import { airports } from "../../src/db/schema/airports.ts";
import { context } from "../support/test-server.ts";

describe("createProjectedCircle", () => {
  it.each([
    ["Denver", 39.86, -104.67],
    ["the equator", 0, 32.44],
    ["the 180th meridian", -16.69, 180],
    ["the South Pole", -90, 0],
  ])(
    "around %s contains each airport whose distance equals the radius",
    async (_name, lat, lng) => {
      const center = { lat: sql`${lat}::float`, lng: sql`${lng}::float` };
      const radiusNm = calculateDistanceNm(center, airports);

      const excludedCount = await context.db.$count(
        airports,
        sql`not ${createProjectedCircle(center, radiusNm)} && ${createProjectedCircle(airports, sql`0`)}`,
      );

      expect(excludedCount).toBe(0);
    },
  );
});
