import { expect, it, onTestFinished } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { aircraft } from "../../src/db/schema/aircraft.ts";
import { mechanicProfiles } from "../../src/db/schema/mechanics.ts";
import manifest from "../fixtures/unfinished-work/manifest.json" with { type: "json" };
import { loadFixture, migrateFixture } from "./load-fixture.ts";

async function readMigratedRows(setupSql, table) {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await loadFixture(databaseUrl, "unfinished-work", manifest);
  await runWithDatabase(databaseUrl, (db) => db.execute(setupSql));

  await migrateFixture(databaseUrl);
  return runWithDatabase(databaseUrl, (db) => db.select().from(table));
}

it("keeps an earlier approval and schedules the request for its document", async () => {
  const [profile] = await readMigratedRows(
    "update mechanic_profiles set declared_qualifications = '{inspection_authorization}', approved_qualifications = '{inspection_authorization}'",
    mechanicProfiles,
  );

  expect(profile).toMatchObject({
    approvedQualifications: ["inspection_authorization"],
    areDocumentsRequested: false,
    documentsDueAt: expect.any(Date),
  });
});

it("gives a saved aircraft the requirements of its jobs", async () => {
  const rows = await readMigratedRows(
    "update jobs set required_qualifications = '{drug_testing_program}'",
    aircraft,
  );

  expect(rows.find((row) => row.tailNumber === "N101FR")).toMatchObject({
    requiredQualifications: ["drug_testing_program"],
  });
});
