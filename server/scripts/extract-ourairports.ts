/**
 * Usage: npm run extract:ourairports -- DIRECTORY
 *
 * Writes data/ourairports.csv: the rows and columns that the airport table needs, from a checkout
 * of davidmegginson/ourairports-data.
 */
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { stringify } from "csv-stringify/sync";
import { z } from "zod";
import {
  DATA_DIRECTORY,
  ourAirportsRowSchema,
  readAirportsData,
  readCsv,
} from "./airports/csv-files.ts";
import { matchSources } from "./airports/match-sources.ts";

const [sourceDirectory] = process.argv.slice(2);
if (sourceDirectory === undefined) {
  throw new Error("Usage: npm run extract:ourairports -- DIRECTORY");
}

const regions = await readCsv(
  join(sourceDirectory, "regions.csv"),
  z.object({ code: z.string(), name: z.string() }),
);
const regionNamesByCode = new Map(
  regions.map(({ code, name }) => [code, name]),
);

const sourceRows = await readCsv(
  join(sourceDirectory, "airports.csv"),
  ourAirportsRowSchema.extend({ iso_region: z.string() }),
);
const rows = sourceRows.map(({ iso_region, ...row }) => ({
  ...row,
  region: regionNamesByCode.get(iso_region) ?? "",
}));

const { matches, additions } = matchSources(await readAirportsData(), rows);
const neededRows = new Set([...matches.values(), ...additions]);

await writeFile(
  new URL("ourairports.csv", DATA_DIRECTORY),
  stringify(
    rows.filter((row) => neededRows.has(row)),
    { header: true },
  ),
);
console.log(`Wrote ${neededRows.size} rows.`);
