import { eq, sql } from "drizzle-orm";
import { IANAZone } from "luxon";
import { describe, expect, inject, it, onTestFinished } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { calculateDistanceNm } from "../../src/db/geography.ts";
import { estimateDriveMinutes } from "../../src/domain/airports/distance.ts";
import { loadAirports } from "../../src/modules/airports/load-airports.ts";
import { findAirport } from "../../src/services/airports/find-airport.ts";
import { airports } from "../../src/db/schema/airports.ts";
import { context } from "../support/test-server.ts";

const { db } = context;

describe("airport table", () => {
  it.each([
    [
      "KDEN",
      {
        displayCode: "KDEN",
        city: "Denver",
        region: "Colorado",
        timeZone: "America/Denver",
      },
    ],
    ["PANC", { displayCode: "PANC", timeZone: "America/Anchorage" }],
    ["K1V6", { displayCode: "1V6" }],
    ["KC83", { displayCode: "C83" }],
    ["CYUL", { name: expect.stringContaining("Montréal") }],
    ["KPBI", { icao: "KDJT" }],
    ["UTTT", { icao: "UZTT" }],
    ["KMYL", { name: "McCall Municipal Airport", city: "McCall" }],
    ["KJRA", { kind: "heliport", timeZone: "America/New_York" }],
    [
      "W55",
      { icao: "KW55", kind: "seaplane_base", timeZone: "America/Los_Angeles" },
    ],
  ])("resolves %s", async (icao, expectedAirport) => {
    expect(await findAirport(db, icao)).toMatchObject(expectedAirport);
  });

  it("has a valid position for every airport", async () => {
    const isOutOfRange = sql`abs(${airports.lat}) > 90 or abs(${airports.lng}) > 180`;

    expect(await db.$count(airports, isOutOfRange)).toBe(0);
  });

  it("has a valid time zone for every airport", async () => {
    const rows = await db
      .selectDistinct({ timeZone: airports.timeZone })
      .from(airports);

    expect(
      rows.filter(({ timeZone }) => !IANAZone.isValidZone(timeZone)),
    ).toEqual([]);
  });

  it("updates an existing row when it is loaded again", async () => {
    // The reset between tests does not restore airports, so this test edits a copy.
    const databaseUrl = await createTemporaryDatabase(
      inject("templateDatabaseUrl"),
    );
    onTestFinished(() => dropDatabase(databaseUrl));

    await runWithDatabase(databaseUrl, async (copyDb) => {
      await copyDb
        .update(airports)
        .set({ name: "Stapleton" })
        .where(eq(airports.icao, "KDEN"));

      await loadAirports(copyDb);

      expect(await findAirport(copyDb, "KDEN")).toMatchObject({
        name: "Denver International Airport",
      });
    });
  });
});

describe("distance", () => {
  async function queryDistanceNm(from, to) {
    const createSqlPosition = ({ lat, lng }) => ({
      lat: sql`${lat}::float`,
      lng: sql`${lng}::float`,
    });
    const { rows } = await db.execute(
      sql`select ${calculateDistanceNm(createSqlPosition(from), createSqlPosition(to))} as "distanceNm"`,
    );

    return rows[0].distanceNm;
  }

  it("matches the published haversine example of 2,886.444 km", async () => {
    const distanceNm = await queryDistanceNm(
      { lat: 36.12, lng: -86.67 },
      { lat: 33.94, lng: -118.4 },
    );

    expect(distanceNm * 1.852).toBeCloseTo(2_886.444, 2);
  });

  it.each([
    ["KCOS", "KDEN", 63.4],
    ["KAPA", "KDEN", 19.3],
    ["KDEN", "KDEN", 0],
  ])("from %s to %s is %d nm", async (fromIcao, toIcao, expectedDistanceNm) => {
    const distanceNm = await queryDistanceNm(
      await findAirport(db, fromIcao),
      await findAirport(db, toIcao),
    );

    expect(distanceNm).toBeCloseTo(expectedDistanceNm, 1);
  });

  it("estimates a 33-minute drive for 19.3 nm", () => {
    expect(estimateDriveMinutes(19.3)).toBe(33);
  });
});
