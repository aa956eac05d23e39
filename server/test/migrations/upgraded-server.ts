import { cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import supertest from "supertest";
import { createAdjustableClock } from "../../dev/adjustable-clock.ts";
import {
  createTemporaryDatabase,
  dropDatabase,
} from "../../dev/database-admin.ts";
import { createDevConfig } from "../../dev/dev-config.ts";
import { createFakePushSender } from "../../dev/fake-push-sender.ts";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { migrateDatabase } from "../../src/cli/migrate-database.ts";
import { startServer } from "../../src/start-server.ts";
import { createFakePaymentProcessor } from "../fakes/fake-payment-processor.ts";
import manifest from "../fixtures/unfinished-work/manifest.json" with { type: "json" };
import {
  getFixturePath,
  getSessionToken,
  loadFixture,
} from "./load-fixture.ts";

export async function createUpgradedDatabase() {
  const databaseUrl = await createTemporaryDatabase();
  await loadFixture(databaseUrl, "unfinished-work", manifest);
  await migrateDatabase(databaseUrl);

  return databaseUrl;
}

async function copyPhotoDirectory() {
  const photoDirectory = await mkdtemp(join(tmpdir(), "rampside-photos-"));
  await cp(getFixturePath("unfinished-work", "photos"), photoDirectory, {
    recursive: true,
  });

  return photoDirectory;
}

function restoreProcessor() {
  const paymentProcessor = createFakePaymentProcessor();
  for (const [key, entry] of Object.entries(manifest.processorLedger)) {
    paymentProcessor.ledger.set(key, entry);
  }

  return paymentProcessor;
}

/** Serves a copy of `templateUrl`, at the time when the fixture was saved. */
export async function startUpgradedServer(templateUrl) {
  const databaseUrl = await createTemporaryDatabase(templateUrl);
  const photoDirectory = await copyPhotoDirectory();
  const inbox = await startSmtpInbox();
  const clock = createAdjustableClock();
  clock.setTime(new Date(manifest.recordedAt));

  const services = {
    clock,
    pushSender: createFakePushSender(),
    paymentProcessor: restoreProcessor(),
  };
  const config = createDevConfig({
    DATABASE_URL: databaseUrl,
    PORT: "0",
    SMTP_URL: inbox.url,
    PHOTO_DIRECTORY: photoDirectory,
  });
  const server = await startServer(
    { ...config, workerMode: "queued_tasks_only" },
    services,
  );

  return {
    ...services,
    inbox,
    photoDirectory,
    context: server.context,
    createClient: (userId) =>
      supertest
        .agent(`http://127.0.0.1:${server.port}`)
        .auth(getSessionToken(userId), { type: "bearer" }),
    async stop() {
      await server.stop();
      await inbox.close();
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true });
    },
  };
}
