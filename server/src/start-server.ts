import { access, constants, mkdir } from "node:fs/promises";
import type { RequestHandler } from "express";
import type { Logger } from "pino";
import type { Clock } from "./clock.ts";
import { ConfigError, type ServerConfig } from "./config.ts";
import type { ServerContext } from "./context.ts";
import { createDatabase, createPool } from "./db/database.ts";
import { createApp } from "./http/create-app.ts";
import {
  createHttpServer,
  startListening,
  trackConnections,
} from "./http/http-server.ts";
import { createLogger } from "./logger.ts";
import { createMailer } from "./mail/mailer.ts";
import type { PushSender } from "./vendors/push-sender.ts";
import type { PaymentProcessor } from "./vendors/payment-processor.ts";
import { routes, serverEventSchemas, socketEvents, tasks } from "./registry.ts";
import { startWorker } from "./queue/start-worker.ts";
import { createRateLimiter } from "./rate-limit/rate-limiter.ts";
import { acceptConnections } from "./realtime/accept-connections.ts";
import { createEmitter } from "./realtime/emitter.ts";
import { startSessionChecks } from "./realtime/session-checks.ts";
import { createSocketServer } from "./realtime/socket-server.ts";
import { createRequestDrain } from "./request-drain.ts";
import { createAuthenticator } from "./services/auth/create-authenticator.ts";
import { getListeningPort } from "./utils/network.ts";
import { alignPaymentMethods } from "./modules/payments/align-payment-methods.ts";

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
  /** Stops accepting work, waits for requests, packets and tasks in progress, and closes every connection. */
  stop(): Promise<void>;
}

async function preparePhotoDirectory(photoDirectory: string): Promise<void> {
  await mkdir(photoDirectory, { recursive: true })
    .then(() => access(photoDirectory, constants.W_OK))
    .catch((error: Error) => {
      throw new ConfigError(
        `Cannot write to PHOTO_DIRECTORY: ${error.message}`,
      );
    });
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

  await preparePhotoDirectory(config.photoDirectory);

  const pool = createPool(config, config.databasePoolSize, logger);
  const db = createDatabase(pool);
  const socketServer = await createSocketServer(config, logger);
  const context: ServerContext = {
    config,
    clock,
    logger,
    pool,
    db,
    authenticator: createAuthenticator(db, clock),
    emitter: createEmitter(socketServer.io, serverEventSchemas),
    mailer: createMailer(config.smtpUrl, config.mailFrom, logger),
    rateLimiter: createRateLimiter(pool, config.rateLimits),
    pushSender,
    paymentProcessor,
  };

  await alignPaymentMethods(context);

  const { wrapRoute, wrapSocketEvent, drainRequests } = createRequestDrain();
  const httpServer = createHttpServer(
    createApp(context, routes.map(wrapRoute), middleware),
  );
  const connections = trackConnections(httpServer);
  socketServer.io.attach(httpServer);
  acceptConnections(
    context,
    socketServer.io,
    socketEvents.map(wrapSocketEvent),
  );
  await startListening(httpServer, config);

  const stopSessionChecks = startSessionChecks(context, socketServer.io);

  // The worker starts last, so that a process that fails to start leaves no task locked.
  const worker =
    config.workerMode === "paused" ? undefined : startWorker(context, tasks);

  return {
    port: getListeningPort(httpServer),
    context,
    async stop() {
      httpServer.close();
      stopSessionChecks();
      await Promise.all([drainRequests(), worker?.stop()]);
      await socketServer.flushEvents();

      // A phone that has lost its signal would never complete a closing handshake.
      for (const connection of connections) {
        connection.destroySoon();
      }

      await socketServer.close();
      await pool.end();
    },
  };
}
