import { fileURLToPath } from "node:url";
import { sql } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import { ConfigError } from "../config.ts";
import { runWithDatabase, type Database } from "./database.ts";

const MIGRATION_CONFIG = {
  migrationsFolder: fileURLToPath(new URL("../../migrations", import.meta.url)),
};

/** Applies Rampside's migrations through `db`, then the task queue's. */
export async function applyMigrations(
  db: Database,
  databaseUrl: string,
): Promise<void> {
  await migrate(db, MIGRATION_CONFIG);
  await runMigrations({ connectionString: databaseUrl });
}

async function countAppliedMigrations(db: Database): Promise<number> {
  const journalTables = await db.execute(
    sql`select from pg_tables where tablename = '__drizzle_migrations'`,
  );
  return journalTables.rowCount === 0
    ? 0
    : db.$count(sql`drizzle.__drizzle_migrations`);
}

export async function assertDatabaseMigrated(
  databaseUrl: string,
): Promise<void> {
  const expectedCount = readMigrationFiles(MIGRATION_CONFIG).length;
  const appliedCount = await runWithDatabase(
    databaseUrl,
    countAppliedMigrations,
  );

  if (appliedCount < expectedCount) {
    throw new ConfigError(
      `The database at DATABASE_URL has ${appliedCount} of ${expectedCount} migrations. Run "npm run db:migrate".`,
    );
  }
}
