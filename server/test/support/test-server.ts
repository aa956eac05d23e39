/** Importing this module starts a server on its own database for the importing test file. */
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, inject, vi } from "vitest";
import { createAdjustableClock } from "../../dev/adjustable-clock.ts";
import {
  createTemporaryDatabase,
  dropDatabase,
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

export const config = {
  databaseUrl: await createTemporaryDatabase(inject("templateDatabaseUrl")),
  databaseTimeoutMs: DATABASE_TIMEOUT_MS,
  host: "127.0.0.1",
  port: 0,
  smtpUrl: inbox.url,
  mailFrom: "Rampside <no-reply@rampside.example>",
  photoDirectory: await mkdtemp(join(tmpdir(), "rampside-photos-")),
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

afterEach(async ({ task }) => {
  if (task.result?.state === "fail") {
    console.error(
      logLines
        .filter((line) => JSON.parse(line).level >= logger.levels.values.warn)
        .join(""),
    );
  }

  vi.restoreAllMocks();
  await deleteAllData(context.pool);

  clock.resetTime();
  paymentProcessor.ledger.clear();
  logLines.length = 0;
  Object.assign(config.rateLimits, RELAXED_RATE_LIMITS);
});

afterAll(async () => {
  await server.stop();
  await inbox.close();
  await dropDatabase(config.databaseUrl);
  await rm(config.photoDirectory, { recursive: true });
});
