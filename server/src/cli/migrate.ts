import { readDatabaseUrl } from "../config.ts";
import { migrateDatabase } from "./migrate-database.ts";
import { runCommand } from "./run-command.ts";

await runCommand(async () => {
  await migrateDatabase(readDatabaseUrl(process.env));
  console.log("The database is up to date.");
});
