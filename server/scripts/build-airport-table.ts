/**
 * Builds data/airports.json, which the server loads into its database and the app bundles.
 *
 *   areas: [region, country, timeZone][]
 *   rows:  "icao|displayCode|faaCode|iata|formerIcao|formerIata|name|city|lat|lng|areaIndex"[]
 *
 * A code that equals `icao` is left empty. Rows are ordered by prominence, so a search can stop at its first matches.
 */
import { readFile, writeFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { z } from "zod";

const DATA_DIRECTORY = new URL("../data/", import.meta.url);
const COORDINATE_DECIMALS = 4;

const textFieldSchema = z.string().regex(/^[^|\n]*$/);
const coordinateSchema = z.coerce
  .number()
  .transform((degrees) => Number(degrees.toFixed(COORDINATE_DECIMALS)));

const sourceAirportSchema = z.object({
  icao: textFieldSchema,
  iata: textFieldSchema,
  lid: textFieldSchema,
  name: textFieldSchema,
  city: textFieldSchema,
  subd: textFieldSchema,
  country: textFieldSchema,
  tz: textFieldSchema,
  lat: coordinateSchema,
  lon: coordinateSchema,
});

const formerCodesSchema = z.object({
  icao: z.string(),
  formerIcao: z.string(),
  formerIata: z.string(),
});

type SourceAirport = z.output<typeof sourceAirportSchema>;

async function readCsv<Row>(
  fileName: string,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  const text = await readFile(new URL(fileName, DATA_DIRECTORY), "utf8");
  return z
    .array(rowSchema)
    .parse(parse(text, { columns: true, bom: true, skip_empty_lines: true }));
}

/** The source has no traffic figures, so prominence is estimated from codes and the name. */
function estimateProminence(airport: SourceAirport): number {
  const weights = [
    airport.iata === "" ? 0 : 8,
    airport.name.includes("International") ? 4 : 0,
    /^[A-Z]{4}$/.test(airport.icao) ? 2 : 0,
    airport.country === "US" ? 1 : 0,
  ];

  return weights.reduce((sum, weight) => sum + weight);
}

function getAreaKey(airport: SourceAirport): string {
  return [airport.subd, airport.country, airport.tz].join("|");
}

const formerCodes = await readCsv(
  "former-airport-codes.csv",
  formerCodesSchema,
);
const airports = (await readCsv("airports.csv", sourceAirportSchema))
  .filter((airport) => !airport.icao.startsWith("_"))
  .sort((left, right) => estimateProminence(right) - estimateProminence(left));

const areaKeys = [...new Set(airports.map(getAreaKey))];
const areaIndexByKey = new Map(areaKeys.map((key, index) => [key, index]));

const rows = airports.map((airport) => {
  const { icao, lid, iata, name, city, lat, lon } = airport;
  const former = formerCodes.find((codes) => codes.icao === icao);
  const areaIndex = areaIndexByKey.get(getAreaKey(airport));

  const faaCode = lid === icao ? "" : lid;

  // The source gives a K prefix to US fields that have no official ICAO code. Their FAA codes contain a digit.
  const displayCode = icao === `K${lid}` && /\d/.test(lid) ? lid : "";

  return [
    icao,
    displayCode,
    faaCode,
    iata,
    former?.formerIcao,
    former?.formerIata,
    name,
    city,
    lat,
    lon,
    areaIndex,
  ].join("|");
});

const areas = areaKeys.map((key) => key.split("|"));
await writeFile(
  new URL("airports.json", DATA_DIRECTORY),
  `${JSON.stringify({ areas, rows })}\n`,
);
console.log(`Wrote ${rows.length} airports.`);
