import { readFile } from "node:fs/promises";
import { ConfigError, readDatabaseUrl } from "../config.ts";
import { runWithDatabase } from "../db/database.ts";
import { assertDatabaseMigrated } from "../db/migrate.ts";
import { importWeather } from "../modules/weather/import-weather.ts";
import { runCommand } from "./run-command.ts";

await runCommand(async () => {
  const [filePath, ...extraArguments] = process.argv.slice(2);
  if (filePath === undefined || extraArguments.length > 0) {
    throw new ConfigError("Usage: npm run weather:import -- FILE");
  }

  const fileText = await readFile(filePath, "utf8").catch((error: Error) => {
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

  // Public feeds include stations that are not airports, so those alone are not a failure.
  if (invalidLines.length > 0 || importedCount === 0) {
    process.exitCode = 1;
  }
});
