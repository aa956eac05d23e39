import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { migrateDatabase } from "../../src/cli/migrate-database.ts";

/** Migrates one template database. Each test file works on its own copy. */
export default async function createTemplateDatabase(project) {
  const templateDatabaseUrl = await createTemporaryDatabase();
  await migrateDatabase(templateDatabaseUrl);
  project.provide("templateDatabaseUrl", templateDatabaseUrl);

  return () => dropDatabase(templateDatabaseUrl);
}
