/** Migrates the database that each worker's server copies, sends its URL over IPC, and drops it on disconnect. */
import { once } from "node:events";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { migrateDatabase } from "../../src/cli/migrate-database.ts";

const parentExit = once(process, "disconnect");

const databaseUrl = await createTemporaryDatabase();
await migrateDatabase(databaseUrl);
process.send(databaseUrl);

await parentExit;
await dropDatabase(databaseUrl);
