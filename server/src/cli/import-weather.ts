import { readFile } from "node:fs/promises";
import { gunzipSync } from "node:zlib";
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { ConfigError, readDatabaseUrl } from "../config.ts";
import { runWithDatabase } from "../db/database.ts";
import { assertDatabaseMigrated } from "../db/migrate.ts";
import { importWeather } from "../modules/weather/import-weather.ts";
import { runCommand } from "./run-command.ts";

const GZIP_SIGNATURE = Buffer.from([0x1f, 0x8b]);

async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  const isGzipped = bytes.subarray(0, 2).equals(GZIP_SIGNATURE);

  return legacyHookDecode(isGzipped ? gunzipSync(bytes) : bytes);
}

await runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) {
    throw new ConfigError("Usage: npm run weather:import -- FILE");
  }

  const fileText = await readTextFile(filePath).catch((error: Error) => {
    throw new ConfigError(`Cannot read ${filePath}: ${error.message}`);
  });

  const databaseUrl = readDatabaseUrl(process.env);
  await assertDatabaseMigrated(databaseUrl);
  const { importedCount, invalidLines, unknownStationLines } =
    await runWithDatabase(databaseUrl, (db) =>
      importWeather(db, fileText, new Date()),
    );

  for (const { lineNumber, reason } of [
    ...unknownStationLines,
    ...invalidLines,
  ]) {
    console.error(`line ${lineNumber}: ${reason}`);
  }
  console.log(
    `Reports: ${importedCount} imported, ${unknownStationLines.length} from unknown stations, ${invalidLines.length} invalid.`,
  );

  // Public feeds include stations that are not airports, and bulletins relay garbled reports, so neither is a failure.
  if (invalidLines.some((line) => !line.isInBulletin) || importedCount === 0) {
    process.exitCode = 1;
  }
});
