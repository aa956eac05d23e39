/**
 * The fixture is the dev seed plus sessions, a refund and two deleted accounts, stored at migration
 * 0000. It has rows in every table except `airports`. `manifest.json` records what the API returned.
 */
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import journal from "../../migrations/meta/_journal.json" with { type: "json" };
import { runWithDatabase } from "../../src/db/database.ts";
import manifest from "../fixtures/initial-schema/manifest.json" with { type: "json" };

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../../migrations");
const FIXTURE_DIRECTORY = join(
  import.meta.dirname,
  "../fixtures/initial-schema",
);

export const PHOTO_DIRECTORY = join(FIXTURE_DIRECTORY, "photos");

export function getSessionToken(userId) {
  return `session-of-${userId}`;
}

/** Drizzle's migrator has no target version, so it runs on a copy whose journal has one entry. */
async function applyInitialMigration(db) {
  const directory = await mkdtemp(join(tmpdir(), "rampside-migrations-"));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  await writeFile(
    join(directory, "meta/_journal.json"),
    JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }),
  );

  await migrate(db, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

/** Satisfies the dump's foreign keys. `migrateDatabase` overwrites the other columns. */
async function insertAirportKeys(db) {
  for (const icao of manifest.airportCodes) {
    await db.execute(sql`
      insert into airports (icao, display_code, name, city, region, lat, lng, time_zone)
      values (${icao}, '', '', '', '', 0, 0, '')`);
  }
}

/** Loads the fixture into the empty database at `databaseUrl`. */
export function loadFixture(databaseUrl) {
  return runWithDatabase(databaseUrl, async (db) => {
    await applyInitialMigration(db);
    await insertAirportKeys(db);

    const dump = await readFile(join(FIXTURE_DIRECTORY, "data.sql"), "utf8");
    await db.execute(sql.raw(dump));
  });
}
