import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { createServer } from "node:http";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { ServerConfig } from "./config.ts";
import type { Clock, ServerContext } from "./context.ts";
import { createDatabase, createPool } from "./db/database.ts";
import { createApp } from "./http/create-app.ts";
import { createLogger } from "./logger.ts";
import { createMailer } from "./mail/mailer.ts";
import type { PushSender } from "./modules/notifications/push-sender.ts";
import type { PaymentProcessor } from "./modules/payments/payment-processor.ts";
import { routes, socketEvents, tasks } from "./modules/registry.ts";
import { startWorker } from "./queue/start-worker.ts";
import { createRateLimiter } from "./rate-limit/rate-limiter.ts";
import { acceptConnections } from "./realtime/accept-connections.ts";
import { createEmitter } from "./realtime/emitter.ts";
import { createSocketServer } from "./realtime/socket-server.ts";
import { getListeningPort } from "./utils/network.ts";

const MAX_DATABASE_CONNECTIONS = 12;

export interface ServerDependencies {
  pushSender?: PushSender;
  paymentProcessor?: PaymentProcessor;
  clock?: Clock;
  logger?: Logger;
  /** Runs after the security headers are set and before the API routes. */
  middleware?: RequestHandler[];
}

export interface RunningServer {
  port: number;
  context: ServerContext;
  /** Stops accepting work, waits for requests and tasks in progress, and closes every connection. */
  stop(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  dependencies: ServerDependencies = {},
): Promise<RunningServer> {
  const {
    pushSender,
    paymentProcessor,
    clock = { now: () => new Date() },
    logger = createLogger(config.logLevel),
    middleware = [],
  } = dependencies;

  await mkdir(config.photoDirectory, { recursive: true });

  const pool = createPool(config.databaseUrl, MAX_DATABASE_CONNECTIONS, logger);
  const socketServer = createSocketServer(config.databaseUrl, logger);
  const context: ServerContext = {
    config,
    clock,
    logger,
    pool,
    db: createDatabase(pool),
    emitter: createEmitter(socketServer.io),
    mailer: createMailer(config.smtpUrl, config.mailFrom),
    rateLimiter: createRateLimiter(pool, config.rateLimits),
    pushSender,
    paymentProcessor,
  };

  const worker =
    config.workerMode === "paused"
      ? undefined
      : await startWorker(context, tasks);

  const httpServer = createServer(createApp(context, routes, middleware));
  acceptConnections(context, socketServer.io, socketEvents);
  socketServer.io.attach(httpServer);
  httpServer.listen(config.port, config.host);
  await once(httpServer, "listening");

  return {
    port: getListeningPort(httpServer),
    context,
    async stop() {
      await worker?.stop();
      await socketServer.close();
      await pool.end();
    },
  };
}
