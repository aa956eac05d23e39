import { mkdtemp, readdir, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  createTemporaryDatabase,
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/database-admin.ts";
import { migrateDatabase } from "../../src/cli/migrate-database.ts";

/**
 * Migrates one template database, which each test server copies. Vitest has no hook for a worker's end,
 * so each server names its photo directory after its database, and both are removed here.
 */
export default async function createTestResources(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl);
  project.provide("templateDatabaseUrl", templateDatabaseUrl);

  const photoRootDirectory = await mkdtemp(join(tmpdir(), "rampside-photos-"));
  project.provide("photoRootDirectory", photoRootDirectory);

  return async () => {
    const databaseNames = await readdir(photoRootDirectory);
    const databaseUrls = databaseNames.map((name) =>
      replaceDatabaseName(templateDatabaseUrl, name),
    );
    await Promise.all([templateDatabaseUrl, ...databaseUrls].map(dropDatabase));
    await rm(photoRootDirectory, { recursive: true });
  };
}
