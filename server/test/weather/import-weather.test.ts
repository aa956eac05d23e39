import { beforeEach, describe, expect, it } from "vitest";
import { importWeather } from "../../src/modules/weather/import-weather.ts";
import { weatherObservations } from "../../src/db/schema/weather.ts";
import { createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

const KDEN_REPORT = "KDEN 201453Z 28015KT 10SM FEW220 M03/M09 A3026";
const KAPA_REPORT = "KAPA 201453Z 00000KT 10SM CLR 01/M09 A3026";

function importText(text) {
  return importWeather(context.db, text, clock.now());
}

async function fetchObservation(icao) {
  const operator = await createOperator();
  const { observation } = await getSuccessBody(
    operator.client.get(`/airports/${icao}/weather`),
  );

  return observation;
}

beforeEach(async () => {
  clock.setTime(new Date("2026-03-20T15:20:00Z"));
  await context.db.delete(weatherObservations);
});

describe("GET /airports/{icao}/weather", () => {
  it("returns the imported observation", async () => {
    await importText(KDEN_REPORT);

    expect(await fetchObservation("KDEN")).toEqual({
      observedAt: "2026-03-20T14:53:00.000Z",
      summary: "Wind 280° 15 kt · 10 mi · Few clouds · −3 °C",
      metar: KDEN_REPORT,
    });
  });

  it("returns null for an airport with no observation", async () => {
    await importText(KDEN_REPORT);

    expect(await fetchObservation("KAPA")).toBeNull();
  });

  it("returns an observation that is 119 minutes old", async () => {
    await importText(KDEN_REPORT);

    clock.setTime(new Date("2026-03-20T16:52:00Z"));

    expect(await fetchObservation("KDEN")).not.toBeNull();
  });

  it("returns null once the observation is two hours old", async () => {
    await importText(KDEN_REPORT);

    clock.setTime(new Date("2026-03-20T16:53:00Z"));

    expect(await fetchObservation("KDEN")).toBeNull();
  });
});

describe("importWeather", () => {
  it.each([
    [
      "a byte-order mark and CRLF",
      `\uFEFF${KDEN_REPORT}\r\n${KAPA_REPORT}\r\n`,
    ],
    ["blank and indented lines", `\n  ${KAPA_REPORT}\n\n  ${KDEN_REPORT}  \n`],
    [
      "lower case and tabs",
      `${KDEN_REPORT}\n${KAPA_REPORT}`.toLowerCase().replaceAll(" ", "\t"),
    ],
    ["= terminators", `${KAPA_REPORT}= ${KDEN_REPORT}=`],
    [
      "a wrapped report",
      `${KDEN_REPORT.replace(" FEW", "\n     FEW")}\n${KAPA_REPORT}`,
    ],
    [
      "NOAA date lines",
      `2026/03/20 14:53\n${KDEN_REPORT}\n\n2026/03/20 14:53\n${KAPA_REPORT}`,
    ],
    [
      "a spreadsheet's quotes and empty cells",
      `"${KDEN_REPORT}",,\r\n,,\r\n${KAPA_REPORT};;`,
    ],
    [
      "bulletin headings, a NIL report and an unindented wrapped line",
      `\x01\n455 \nSAUS70 KWBC 201500 RRA\nMETAR\n${KDEN_REPORT.replace(" M03", "\r\r\nM03")}=\nKCOS NIL=\n${KAPA_REPORT}=\nTX_OPMET\n\x03`,
    ],
    [
      "the cache's columns",
      `raw_text,station_id,observation_time\n"${KDEN_REPORT}",KDEN,2026-03-20T14:53:00.000Z\n"${KAPA_REPORT}",KAPA,2026-03-20T14:53:00.000Z`,
    ],
    [
      "the cache's columns as a European spreadsheet saves them",
      `sep=;\nraw_text;station_id;observation_time\n${KDEN_REPORT};KDEN;20.03.2026 14:53\n;;\n${KAPA_REPORT};KAPA;20.03.2026 14:53`,
    ],
  ])("reads a file with %s", async (_description, text) => {
    const result = await importText(text);

    expect(result).toEqual({
      importedCount: 2,
      invalidLines: [],
      unknownStationLines: [],
    });
    expect(await fetchObservation("KDEN")).toMatchObject({
      metar: KDEN_REPORT,
    });
  });

  it("dates a report by its NOAA date line", async () => {
    await importText(`2024/07/20 14:53\n${KDEN_REPORT}`);

    expect(await context.db.select().from(weatherObservations)).toMatchObject([
      { observedAt: new Date("2024-07-20T14:53:00Z") },
    ]);
  });

  it.each([
    [
      "status lines and a header",
      "No errors\n1 results\nraw_text,station_id,observation_time\n",
    ],
    ["no header", ""],
  ])(
    "does not show a year-old cache row, under %s, as today's",
    async (_description, header) => {
      const result = await importText(
        `${header}${KDEN_REPORT},KDEN,2025-03-20T14:53:00Z`,
      );

      expect(result.importedCount).toBe(1);
      expect(await fetchObservation("KDEN")).toBeNull();
    },
  );

  it("reports an invalid line by number and imports the others", async () => {
    const result = await importText(
      `${KDEN_REPORT}\n\nKCOS 14005KT\n${KAPA_REPORT}`,
    );

    expect(result.invalidLines).toEqual([
      { lineNumber: 3, reason: expect.stringContaining('"KCOS 14005KT"') },
    ]);
    expect(await context.db.$count(weatherObservations)).toBe(2);
  });

  it("does not append an invalid line to a report with the same indentation", async () => {
    await importText(`  ${KDEN_REPORT}\n  KCOS 14005KT`);

    expect(await fetchObservation("KDEN")).toMatchObject({
      metar: KDEN_REPORT,
    });
  });

  it("reports an unknown station and imports the others", async () => {
    const result = await importText(`ZZZZ 201453Z 14005KT\n${KDEN_REPORT}`);

    expect(result).toEqual({
      importedCount: 1,
      invalidLines: [],
      unknownStationLines: [
        { lineNumber: 1, reason: "station ZZZZ is not in the airport table" },
      ],
    });
  });

  it("stores a report with a former code under the current one", async () => {
    await importText("KPBI 201453Z 14005KT");

    expect(await fetchObservation("KDJT")).toMatchObject({
      summary: "Wind 140° 5 kt",
    });
  });

  it("keeps the latest of an airport's reports in one file", async () => {
    await importText(`${KDEN_REPORT}\nKDEN 201353Z 14005KT`);

    expect(await fetchObservation("KDEN")).toMatchObject({
      metar: KDEN_REPORT,
    });
  });

  it("does not replace an observation with an older one", async () => {
    await importText(KDEN_REPORT);

    await importText("KDEN 201353Z 14005KT");

    expect(await fetchObservation("KDEN")).toMatchObject({
      metar: KDEN_REPORT,
    });
  });

  it("replaces an observation with its correction", async () => {
    await importText(KDEN_REPORT);

    await importText("KDEN 201453Z COR 14005KT");

    expect(await fetchObservation("KDEN")).toMatchObject({
      summary: "Wind 140° 5 kt",
    });
  });
});
