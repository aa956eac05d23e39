/** Importing this module starts a server on its own database, once for each Vitest worker. */
import { mkdir, rm } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, inject, vi } from "vitest";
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
import { DEFAULT_WORKER_MODE, startTestWorker } from "./test-worker.ts";

export const clock = createAdjustableClock();
export const paymentProcessor = createFakePaymentProcessor();
const fakePushSender = createFakePushSender();
const smtpInbox = await startSmtpInbox();

export const pushSender = {
  ...fakePushSender,
  listPushes: requireDelivery(fakePushSender.listPushes),
};
export const inbox = {
  ...smtpInbox,
  listEmails: requireDelivery(smtpInbox.listEmails),
  /** Without `useDelivery`, the inbox receives only what a request sends itself: sign-in codes. */
  listSignInEmails: smtpInbox.listEmails,
};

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
  // All test servers together must stay within PostgreSQL's default max_connections of 100.
  databasePoolSize: 7,
  host: "127.0.0.1",
  port: 0,
  smtpUrl: inbox.url,
  mailFrom: "Rampside <no-reply@rampside.example>",
  publicUrl: "https://rampside.example",
  supportEmail: undefined,
  photoDirectory,
  logLevel: "debug",
  rateLimits: { ...RELAXED_RATE_LIMITS },
  // `worker` runs the queued tasks. Tests call periodic commands directly, so that none starts in the middle of a test.
  workerMode: "paused",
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

export const { context } = server;
export const baseUrl = `http://127.0.0.1:${server.port}`;

const worker = startTestWorker(context);

function useWorkerMode(modeName) {
  beforeAll(async () => {
    await worker.setMode(modeName);
    return () => worker.setMode(DEFAULT_WORKER_MODE);
  });
}

/** Sends pushes and queued emails during the enclosing file or `describe`. */
export function useDelivery() {
  useWorkerMode("with_delivery");
}

/** Leaves every task of the enclosing file to the servers that its tests start. */
export function useExternalWorker() {
  useWorkerMode("external");
}

/** Without this check, a test that expects no push or email would pass because none is ever sent. */
export function assertDeliveryEnabled() {
  if (worker.listSkippedTaskNames().length > 0) {
    throw new Error(
      "pushes and queued emails are not sent: call useDelivery() in this file or describe block",
    );
  }
}

function requireDelivery(listDeliveries) {
  return (recipient) => {
    assertDeliveryEnabled();
    return listDeliveries(recipient);
  };
}

export function useProductionRateLimits() {
  Object.assign(config.rateLimits, DEFAULT_RATE_LIMITS);
}

export function waitForIdleQueue() {
  return waitUntilQueueIdle(context.pool, worker.listSkippedTaskNames());
}

export function resetDatabase() {
  return deleteAllData(context.pool, worker.listSkippedTaskNames());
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
  await resetDatabase();
  await rm(photoDirectory, { recursive: true });
  await mkdir(photoDirectory);

  clock.resetTime();
  inbox.deleteEmails();
  paymentProcessor.ledger.clear();
  context.paymentProcessor = paymentProcessor;
  logLines.length = 0;
  Object.assign(config.rateLimits, RELAXED_RATE_LIMITS);
}
