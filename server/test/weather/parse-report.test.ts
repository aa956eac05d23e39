import { readFileSync } from "node:fs";
import { describe, expect, it } from "vitest";
import { parseReport } from "../../src/domain/weather/parse-report.ts";

const NOW = new Date("2026-03-20T15:20:00Z");

describe("summary", () => {
  it("describes every report in the fixture", () => {
    const lines = readFileSync(
      new URL("../fixtures/metars.txt", import.meta.url),
      "utf8",
    )
      .trim()
      .split("\n");

    const observations = lines.map((line) => parseReport(line, NOW));

    expect(
      Object.fromEntries(
        observations.map(({ station, summary }) => [station, summary]),
      ),
    ).toEqual({
      K1V6: "Wind 280° 15 kt, gusts 23 · 10 mi · Clear · 19 °C",
      CYYZ: "Wind 110° 4 kt · 4 mi · Light rain · Mist · Overcast · 1 °C",
      PADK: "Wind 080° 14 kt · 10 mi · Overcast · 1 °C",
      KSGJ: "Wind 020° 15 kt, gusts 19 · 10 mi · Few clouds · 18 °C",
      KDEN: "Wind 140° 5 kt · 10 mi · Few clouds · 17 °C",
      PHNL: "Wind 190° 15 kt, gusts 26 · 10 mi · Light rain · Overcast · 24 °C",
      KCRQ: "Wind calm · 10 mi · Clear · 18 °C",
      KIWA: "Wind 130° 5 kt · 10 mi · Clear · 20 °C",
      EGLL: "Wind 050° 6 kt · 10+ km · No low clouds · 14 °C",
      MMMX: "Wind 080° 4 kt · 5 mi · Clear · 12 °C",
      KCIU: "Wind 040° 4 kt · 1.5 mi · Mist · Overcast · −1 °C",
      KMSS: "Wind 030° 9 kt · 0.25 mi · Heavy snow · Freezing fog · Sky obscured · −3 °C",
      PAPB: "Wind 360° 18 kt, gusts 35 · 4 mi · Light snow · Overcast · −18 °C",
      KDMW: "Wind 210° 7 kt · 10 mi · Clear · 16 °C",
      KLKP: "Wind 190° 7 kt · 8 mi · Light snow · Few clouds · 0 °C",
      HUSO: "Wind 130° 7 kt · 10+ km · Thunderstorm with light rain · Scattered clouds · 27 °C",
      PFCB: "Wind 010° 5 kt · 4 mi · Light snow · Overcast · −4 °C",
      LFPT: "Wind 060° 7 kt · 10+ km · No low clouds · 17 °C",
      KNUC: "Wind calm · 10 mi · Clear · 17 °C",
      K2R2: "Wind 240° 10 kt · 10 mi · Few clouds · 17 °C",
      K0S9: "Wind 110° 3 kt · 9 mi · Light rain · Overcast · 11 °C",
      LGKZ: "Wind variable 2 kt · 10+ km · Broken clouds · 8 °C",
      KSEE: "Wind calm · 10 mi · Clear · 14 °C",
      KFSE: "Wind 010° 8 kt · Under 0.25 mi · Freezing fog · Overcast · −1 °C",
      PACZ: "Wind calm · 0.75 mi · Mist · Broken clouds · −25 °C",
    });
  });

  it.each([
    ["24005MPS 0800 FG", "Wind 240° 10 kt · 0.8 km · Fog"],
    ["/////KT P6SM VCSH", "6+ mi · Showers nearby"],
    ["2SM -SHRASN BLSN", "2 mi · Light rain and snow showers · Blowing snow"],
    ["2SM BCFG", "2 mi · Patchy fog"],
    ["9999 FEW030 12/05 TEMPO 3000 RA OVC008", "10+ km · Few clouds · 12 °C"],
    ["10SM 12/05 RMK CLR W", "10 mi · 12 °C"],
    [
      "22013KT 9999 21/12 Q1027 FM1230 20010KT 4000 SHRA",
      "Wind 220° 13 kt · 10+ km · 21 °C",
    ],
    ["9999 21/12 FM1230 20010KT 4000 SHRA", "10+ km · 21 °C"],
    ["9999 21/12 INTER 1200/1500 3000 RA", "10+ km · 21 °C"],
    ["9999 21/12 Q1015 BLU 27015KT 5000 RA", "10+ km · 21 °C"],
    ["M38/", "−38 °C"],
    ["13///", "13 °C"],
    ["M00/M02", "0 °C"],
    ["4000E", "4 km"],
    ["3000 0800S", "3 km"],
    ["9999NDV", "10+ km"],
    ["0000 FG VV///", "Under 0.05 km · Fog · Sky obscured"],
    ["1/16SM", "1/16 mi"],
    ["1 3/8SM", "1 3/8 mi"],
    ["2 1/2SM", "2.5 mi"],
    ["21/2SM BR", "Mist"],
    ["270105G130KT", "Wind 270° 105 kt, gusts 130"],
    ["///12KT", "Wind 12 kt"],
    ["38010KT 10SM", "10 mi"],
    ["27010 10SM", "10 mi"],
    ["R24/12A 10SM RERA -TS", "10 mi · Thunderstorm"],
  ])("describes %s as %j", (groups, expectedSummary) => {
    expect(parseReport(`KDEN 201453Z ${groups}`, NOW).summary).toBe(
      expectedSummary,
    );
  });
});

describe("observation time", () => {
  it.each([
    ["201453Z", "2026-03-20T15:20Z", "2026-03-20T14:53Z"],
    ["201530Z", "2026-03-20T15:20Z", "2026-03-20T15:30Z"],
    ["211453Z", "2026-03-20T15:20Z", "2026-02-21T14:53Z"],
    ["282353Z", "2026-03-01T00:10Z", "2026-02-28T23:53Z"],
    ["312353Z", "2026-03-01T00:10Z", "2026-01-31T23:53Z"],
    ["312353Z", "2027-01-01T00:10Z", "2026-12-31T23:53Z"],
    ["010000Z", "2026-03-31T23:55Z", "2026-04-01T00:00Z"],
  ])("resolves %s at %s to %s", (timeGroup, now, expectedTime) => {
    const { observedAt } = parseReport(
      `KDEN ${timeGroup} 14005KT`,
      new Date(now),
    );

    expect(observedAt).toEqual(new Date(expectedTime));
  });
});

describe("stated time", () => {
  it.each([
    "2025-03-04T14:53:00.000Z",
    "2025-03-04 14:53:00",
    "2025/03/04 15:02",
    "3/4/2025 2:53 PM",
    "04.03.2025 14:53",
  ])("takes the month from %s", (statedTime) => {
    const { observedAt } = parseReport("KDEN 041453Z 14005KT", NOW, statedTime);

    expect(observedAt).toEqual(new Date("2025-03-04T14:53Z"));
  });

  it.each([
    ["2025-03-09T14:53:00Z", "does not agree with the stated UTC time"],
    ["", "does not agree with the stated UTC time"],
    ["2027-03-04T14:53:00Z", "is in the future"],
  ])("rejects %j", (statedTime, expectedMessage) => {
    expect(() => parseReport("KDEN 041453Z 14005KT", NOW, statedTime)).toThrow(
      expectedMessage,
    );
  });
});

it.each([
  "KDEN 201453Z NIL",
  "METAR KDEN NIL",
  "KDEN 201453Z AUTO /////KT //// /////",
])("returns no observation for %j", (text) => {
  expect(parseReport(text, NOW)).toBeNull();
});

describe("invalid reports", () => {
  it.each([
    ["STATION LIST", "expected a METAR"],
    ["KDEN 14005KT 10SM", "expected a METAR"],
    ["KDEN 201453Z 2015/2118 14005KT P6SM", "expected a METAR"],
    ["KDEN 321453Z 14005KT", "321453Z is not a valid day, hour and minute"],
    ["KDEN 201461Z 14005KT", "201461Z is not a valid day, hour and minute"],
    ["KDEN 201453Z 14005KT\0", "expected only printable ASCII characters"],
    ["KDEN 201453Z 14005KT KAPA 201453Z 28030KT", "expected one report"],
  ])("rejects %j", (text, expectedMessage) => {
    expect(() => parseReport(text, NOW)).toThrow(expectedMessage);
  });
});
