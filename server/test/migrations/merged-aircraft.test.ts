import { afterAll, beforeAll, expect, it } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { runWithDatabase } from "../../src/db/database.ts";
import { applyMigrations } from "../../src/db/migrate.ts";
import { listAircraft } from "../../src/views/aircraft/get-aircraft.ts";
import manifest from "../fixtures/initial-schema/manifest.json" with { type: "json" };
import { loadFixture } from "./load-fixture.ts";

const OPERATOR_ID = "b5bd3ac6-18f7-45aa-847f-c1c2e52dd5ea";

const databaseUrl = await createTemporaryDatabase();

/** Moves one job of N412KA to a newer aircraft that has a hyphen and no type. Returns the count of both aircraft's jobs. */
async function saveAircraftTwice(db) {
  const { rows } = await db.execute(
    `select id from jobs where operator_id = '${OPERATOR_ID}' and tail_number = 'N412KA'`,
  );
  await db.execute(`
    update jobs set tail_number = 'N-412KA' where id = '${rows[0].id}';
    insert into aircraft (operator_id, tail_number, last_used_at) values ('${OPERATOR_ID}', 'N-412KA', '2100-01-01')`);

  return rows.length;
}

beforeAll(() => loadFixture(databaseUrl, "initial-schema", manifest));

afterAll(() => dropDatabase(databaseUrl));

it("merges an aircraft that was saved twice, with its type and all of its jobs", async () => {
  await runWithDatabase(databaseUrl, async (db) => {
    const jobCount = await saveAircraftTwice(db);

    await applyMigrations(db, databaseUrl);

    const { items } = await listAircraft(db, OPERATOR_ID, { limit: 20 });
    expect(
      items.filter(({ tailNumber }) => tailNumber.endsWith("412KA")),
    ).toMatchObject([
      { tailNumber: "N-412KA", aircraftType: "King Air B200", jobCount },
    ]);
  });
});
