import { sql } from "drizzle-orm";
import { runWithDatabase } from "../db/database.ts";
import { applyMigrations } from "../db/migrate.ts";
import { loadAirports } from "../modules/airports/load-airports.ts";

export async function migrateDatabase(databaseUrl: string): Promise<void> {
  await runWithDatabase(databaseUrl, async (db) => {
    // Drizzle's migrator takes no lock. This one is released when the connection closes.
    await db.execute(
      sql`select pg_advisory_lock(hashtext('rampside_migrations'))`,
    );

    await applyMigrations(db, databaseUrl);
    await loadAirports(db);
  });
}
