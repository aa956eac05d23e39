/** Importing this module starts a server on its own database, once for each Vitest worker. */
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { inject, vi } from "vitest";
import { createAdjustableClock } from "../../dev/adjustable-clock.ts";
import {
  createTemporaryDatabase,
  getDatabaseName,
} from "../../dev/database-admin.ts";
import { createFakePushSender } from "../../dev/fake-push-sender.ts";
import { RELAXED_RATE_LIMITS } from "../../dev/rate-limits.ts";
import { startSmtpInbox } from "../../dev/smtp-inbox.ts";
import { DATABASE_TIMEOUT_MS, DEFAULT_RATE_LIMITS } from "../../src/config.ts";
import { createLogger } from "../../src/logger.ts";
import { startServer } from "../../src/start-server.ts";
import { createFakePaymentProcessor } from "../fakes/fake-payment-processor.ts";
import { deleteAllData, waitUntilQueueIdle } from "./database-state.ts";

export const clock = createAdjustableClock();
export const pushSender = createFakePushSender();
export const paymentProcessor = createFakePaymentProcessor();
export const inbox = await startSmtpInbox();

/** The server's log output during the current test. */
export const logLines = [];

const databaseUrl = await createTemporaryDatabase(
  inject("templateDatabaseUrl"),
);
const photoDirectory = join(
  inject("photoRootDirectory"),
  getDatabaseName(databaseUrl),
);
await mkdir(photoDirectory);

export const config = {
  databaseUrl,
  databaseTimeoutMs: DATABASE_TIMEOUT_MS,
  host: "127.0.0.1",
  port: 0,
  smtpUrl: inbox.url,
  mailFrom: "Rampside <no-reply@rampside.example>",
  publicUrl: "https://rampside.example",
  supportEmail: undefined,
  photoDirectory,
  logLevel: "debug",
  rateLimits: { ...RELAXED_RATE_LIMITS },
  // Tests call periodic commands directly, so that none starts in the middle of a test.
  workerMode: "queued_tasks_only",
};

const logger = createLogger(config.logLevel, {
  write: (line) => logLines.push(line),
});
const server = await startServer(config, {
  clock,
  logger,
  pushSender,
  paymentProcessor,
});

export const { context, worker } = server;
export const baseUrl = `http://127.0.0.1:${server.port}`;

export function useProductionRateLimits() {
  Object.assign(config.rateLimits, DEFAULT_RATE_LIMITS);
}

export function waitForIdleQueue() {
  return waitUntilQueueIdle(context.pool);
}

export function printServerWarnings() {
  console.error(
    logLines
      .filter((line) => JSON.parse(line).level >= logger.levels.values.warn)
      .join(""),
  );
}

export async function resetTestServer() {
  vi.restoreAllMocks();
  await deleteAllData(context.pool);
  await rm(photoDirectory, { recursive: true });
  await mkdir(photoDirectory);

  clock.resetTime();
  inbox.deleteEmails();
  paymentProcessor.ledger.clear();
  context.paymentProcessor = paymentProcessor;
  logLines.length = 0;
  Object.assign(config.rateLimits, RELAXED_RATE_LIMITS);
}
