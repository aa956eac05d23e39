/**
 * A fixture is a dump at migration 0000, a photo directory, and a `manifest.json` that records what
 * release 1.0.0 answered. If a migration fails on one, fix the migration: it stands for deployed data.
 */
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { sql } from "drizzle-orm";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import journal from "../../migrations/meta/_journal.json" with { type: "json" };
import { runWithDatabase } from "../../src/db/database.ts";
import { applyMigrations } from "../../src/db/migrate.ts";

const MIGRATIONS_DIRECTORY = join(import.meta.dirname, "../../migrations");

export function getFixturePath(fixtureName, fileName) {
  return join(import.meta.dirname, "../fixtures", fixtureName, fileName);
}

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
async function insertAirportKeys(db, airportCodes) {
  for (const icao of airportCodes) {
    await db.execute(sql`
      insert into airports (icao, display_code, name, city, region, lat, lng, time_zone)
      values (${icao}, ${icao}, '', '', '', 0, 0, '')`);
  }
}

async function enqueueSavedTasks(db, tasks) {
  for (const { name, payload, priority, maxAttempts } of tasks) {
    await db.execute(sql`
      select graphile_worker.add_job(
        ${name}, ${JSON.stringify(payload)}::json, priority => ${priority}, max_attempts => ${maxAttempts})`);
  }
}

/** Loads a fixture into the empty database at `databaseUrl`. */
export function loadFixture(
  databaseUrl,
  fixtureName,
  { airportCodes, tasks = [] },
) {
  return runWithDatabase(databaseUrl, async (db) => {
    await applyInitialMigration(db);
    await runMigrations({ connectionString: databaseUrl });
    await insertAirportKeys(db, airportCodes);

    const dump = await readFile(
      getFixturePath(fixtureName, "data.sql"),
      "utf8",
    );
    await db.execute(sql.raw(dump));
    await enqueueSavedTasks(db, tasks);
  });
}

/** `migrateDatabase` without loading the airports, which takes most of its time. */
export function migrateFixture(databaseUrl) {
  return runWithDatabase(databaseUrl, (db) => applyMigrations(db, databaseUrl));
}

/** Where the migrations put the rows of a fixture's table. */
const MIGRATED_TABLE_NAMES = { conversations: "read_positions" };

export async function countRows(databaseUrl, tableName) {
  const { rowCount } = await runWithDatabase(databaseUrl, (db) =>
    db.execute(`select from ${MIGRATED_TABLE_NAMES[tableName] ?? tableName}`),
  );
  return rowCount;
}
