/** The fixture is the dev seed plus sessions, a refund and two deleted accounts, with rows in every table. */
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import supertest from "supertest";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { createDevConfig } from "../../dev/dev-config.ts";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { migrateDatabase } from "../../src/cli/migrate-database.ts";
import { startServer } from "../../src/start-server.ts";
import { createFakePaymentProcessor } from "../fakes/fake-payment-processor.ts";
import manifest from "../fixtures/initial-schema/manifest.json" with { type: "json" };
import {
  countRows,
  getFixturePath,
  getSessionToken,
  loadFixture,
} from "./load-fixture.ts";

const PHOTO_DIRECTORY = getFixturePath("initial-schema", "photos");

const databaseUrl = await createTemporaryDatabase();

beforeAll(async () => {
  await loadFixture(databaseUrl, "initial-schema", manifest);
  await migrateDatabase(databaseUrl);
});

afterAll(() => dropDatabase(databaseUrl));

// These run before the server starts, because a running server deletes expired rows.
describe("the migrated database", () => {
  it.each(Object.entries(manifest.rowCounts))(
    "keeps every row of %s",
    async (tableName, expectedRowCount) => {
      expect(await countRows(databaseUrl, tableName)).toBe(expectedRowCount);
    },
  );
});

describe("a server on the migrated database", () => {
  let inbox;
  let server;

  beforeAll(async () => {
    inbox = await startSmtpInbox();
    const config = createDevConfig({
      DATABASE_URL: databaseUrl,
      PORT: "0",
      SMTP_URL: inbox.url,
      PHOTO_DIRECTORY,
    });

    server = await startServer(
      { ...config, workerMode: "paused" },
      {
        clock: { now: () => new Date(manifest.recordedAt) },
        // The responses were recorded with a processor. Without one, unpaid jobs have no fee or discount.
        paymentProcessor: createFakePaymentProcessor(),
      },
    );
  });

  afterAll(async () => {
    await server.stop();
    await inbox.close();
  });

  async function fetchBody(userId, path) {
    const response = await supertest(`http://127.0.0.1:${server.port}`)
      .get(path)
      .auth(getSessionToken(userId), { type: "bearer" });

    return response.body;
  }

  it.each(Object.entries(manifest.responses))(
    "returns the recorded %s",
    async (_resourceName, recordedResponses) => {
      const bodies = await Promise.all(
        recordedResponses.map(({ userId, path }) => fetchBody(userId, path)),
      );

      expect(bodies).toMatchObject(recordedResponses.map(({ body }) => body));
    },
  );

  it.each(["full", "thumbnail"])(
    "returns the bytes of every photo at size %s",
    async (size) => {
      for (const { key, uploaderId } of manifest.photos) {
        const file = await readFile(
          join(PHOTO_DIRECTORY, `${key}.${size}.jpg`),
        );

        const body = await fetchBody(uploaderId, `/photos/${key}?size=${size}`);

        expect(body, `photo ${key}`).toEqual(file);
      }
    },
  );
});
