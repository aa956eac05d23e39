import { readFile } from "node:fs/promises";
import { parse } from "csv-parse/sync";
import { z } from "zod";

export const DATA_DIRECTORY = new URL("../../data/", import.meta.url);

/** The columns of OurAirports' airports.csv that the table needs. */
export const ourAirportsRowSchema = z.object({
  ident: z.string(),
  type: z.string(),
  name: z.string(),
  latitude_deg: z.coerce.number(),
  longitude_deg: z.coerce.number(),
  iso_country: z.string(),
  municipality: z.string(),
  scheduled_service: z.enum(["yes", "no"]),
  icao_code: z.string(),
  iata_code: z.string(),
  gps_code: z.string(),
  local_code: z.string(),
  keywords: z.string(),
});

const extractRowSchema = ourAirportsRowSchema.extend({ region: z.string() });

const airportsDataRowSchema = z.object({
  icao: z.string(),
  iata: z.string(),
  lid: z.string(),
  name: z.string(),
  city: z.string(),
  subd: z.string(),
  country: z.string(),
  tz: z.string(),
  lat: z.coerce.number(),
  lon: z.coerce.number(),
});

export type OurAirportsRow = z.output<typeof extractRowSchema>;
export type AirportsDataRow = z.output<typeof airportsDataRowSchema>;

export async function readCsv<Row>(
  path: string | URL,
  rowSchema: z.ZodType<Row>,
): Promise<Row[]> {
  return z
    .array(rowSchema)
    .parse(parse(await readFile(path), { columns: true, bom: true }));
}

/** Omits the rows whose `icao` is a placeholder, which starts with an underscore. */
export async function readAirportsData(): Promise<AirportsDataRow[]> {
  const rows = await readCsv(
    new URL("airports.csv", DATA_DIRECTORY),
    airportsDataRowSchema,
  );

  return rows.filter((row) => !row.icao.startsWith("_"));
}

export function readOurAirportsExtract(): Promise<OurAirportsRow[]> {
  return readCsv(new URL("ourairports.csv", DATA_DIRECTORY), extractRowSchema);
}
