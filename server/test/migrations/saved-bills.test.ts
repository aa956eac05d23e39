import { afterAll, expect, it } from "vitest";
import { dropDatabase } from "../../dev/database-admin.ts";
import manifest from "../fixtures/unfinished-work/manifest.json" with { type: "json" };
import {
  createUpgradedDatabase,
  startUpgradedServer,
} from "./upgraded-server.ts";

const { jobs } = manifest;
const databaseUrl = await createUpgradedDatabase();
const server = await startUpgradedServer(databaseUrl);
const client = server.createClient(jobs.working.mechanicId);

afterAll(async () => {
  await server.stop();
  await dropDatabase(databaseUrl);
});

async function listChangeRequests(job) {
  const { body } = await client
    .get(`/jobs/${job.id}/change-requests`)
    .expect(200);
  return body.items;
}

it("lists a saved job's quoted lines beside its approved parts", async () => {
  const { body } = await client.get(`/jobs/${jobs.working.id}`).expect(200);

  expect(body.price.rows.slice(-3, -1)).toMatchObject([
    { label: "Brush set", amountCents: 200_00 },
    { label: "Other parts", amountCents: 85_00 },
  ]);
});

it("reads a request that ended with its closed job as lapsed", async () => {
  expect(await listChangeRequests(jobs.closed)).toMatchObject([
    { status: "lapsed" },
  ]);
});

it("returns the saved request when its outbox entry is sent again", async () => {
  const [{ id, clientId, addHours, addPartsCents, reason }] =
    await listChangeRequests(jobs.working);

  const response = await client
    .post(`/jobs/${jobs.working.id}/change-requests`)
    .send({ clientId, addHours, addPartsCents, reason });

  expect(response.body.id).toBe(id);
});
