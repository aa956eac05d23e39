import { expect, it, onTestFinished } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { aircraft } from "../../src/db/schema/aircraft.ts";
import manifest from "../fixtures/unfinished-work/manifest.json" with { type: "json" };
import { loadFixture, migrateFixture } from "./load-fixture.ts";

it("marks as edited only a type that differs from that of the aircraft's latest job", async () => {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  await loadFixture(databaseUrl, "unfinished-work", manifest);
  await runWithDatabase(databaseUrl, (db) =>
    db.execute(`
      update jobs set aircraft_type = 'King Air';
      update aircraft set aircraft_type = 'King Air';
      update aircraft set aircraft_type = 'King Air B200' where tail_number = 'N101FR'`),
  );

  await migrateFixture(databaseUrl);

  const rows = await runWithDatabase(databaseUrl, (db) =>
    db.select().from(aircraft),
  );
  expect(rows.filter((row) => row.isTypeEdited)).toMatchObject([
    { tailNumber: "N101FR" },
  ]);
});
